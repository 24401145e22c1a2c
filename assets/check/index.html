<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title data-text="title">Tra cứu văn bản công chứng</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="check/page.css" />
    <script type="module" src="check/page.js"></script>
  </head>
  <body>
    <main>
      <header>
        <h1 data-text="title">Tra cứu văn bản công chứng</h1>
        <button id="language" class="plain" type="button" data-text="otherLanguage"></button>
      </header>
      <noscript>Trang này cần JavaScript. This page needs JavaScript.</noscript>

      <section id="result" aria-live="polite" hidden>
        <div class="hero">
          <svg class="disc" viewBox="0 0 66 66" aria-hidden="true">
            <path d="M33 16 19 21v11c0 9 6 15 14 18 8-3 14-9 14-18V21z" />
            <path class="if-good" d="m27 33 4.5 4.5L40 29" />
            <path class="if-caution" d="M33 25v9m0 5v.1" />
            <path class="if-bad" d="m28 27.5 10 10m0-10-10 10" />
          </svg>
          <h2 id="verdict"></h2>
          <p id="explanation"></p>
          <p id="specimen" class="specimen" data-text="specimen" hidden></p>
        </div>
        <p id="corrections" class="notice" hidden></p>
        <dl id="facts" class="card" hidden></dl>
      </section>

      <section class="card">
        <h2 data-text="fileTitle"></h2>
        <p data-text="fileWhy"></p>
        <input id="file" type="file" accept="application/pdf,.pdf" hidden />
        <button id="choose" type="button" data-text="chooseFile"></button>
      </section>

      <form id="form" class="card" novalidate>
        <h2><label for="code" data-text="code"></label></h2>
        <p id="hint" data-text="codeHint"></p>
        <input
          id="code"
          maxlength="200"
          autocomplete="off"
          autocapitalize="characters"
          spellcheck="false"
          aria-describedby="hint error"
        />
        <p id="error" role="alert" hidden></p>
        <button id="submit" data-text="lookUp"></button>
      </form>

      <a id="app" data-text="openApp" hidden></a>
    </main>
  </body>
</html>
