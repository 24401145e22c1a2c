// Writes what the app bundles from its dependencies. Run it before any Expo export or type check.
import { build } from 'esbuild';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);
const inMobile = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; worker-src blob:; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";
const STYLE = `
  body { box-sizing: border-box; margin: 0; padding: 8px 8px 0; }
  section { position: relative; margin-bottom: 8px; background: #fff; box-shadow: 0 1px 4px #0003; }
  canvas { position: absolute; width: 100%; height: 100%; }
  p { position: absolute; inset: 0; margin: 0; overflow: hidden; opacity: 0; pointer-events: none; }`;

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: 'chrome110',
    tsconfigRaw: {},
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

async function writePdfViewer() {
  const [worker, starter, page] = await Promise.all([
    bundle(resolve('pdfjs-dist/legacy/build/pdf.worker.mjs')),
    bundle(inMobile('src/pdf/viewer-worker.ts')),
    bundle(inMobile('src/pdf/viewer-page.ts')),
  ]);
  const html = `<!doctype html><html lang="vi"><meta charset="utf-8"><title>PDF</title>
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>${STYLE}</style><body>
<script type="text/plain" id="worker">${worker}</script><script>${starter}</script>
<script type="module">${page}</script>`;
  await mkdir(inMobile('src/generated'), { recursive: true });
  await writeFile(
    inMobile('src/generated/pdf-viewer.ts'),
    `export const html: string = ${JSON.stringify(html)};\n`,
  );
}

async function copyQrReader() {
  const wasm = resolve('zxing-wasm/reader/zxing_reader.wasm');
  await mkdir(inMobile('public'), { recursive: true });
  await copyFile(wasm, inMobile('public/zxing_reader.wasm'));
}

await Promise.all([writePdfViewer(), copyQrReader()]);
