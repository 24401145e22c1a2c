/* global document, window */
import { TEXTS } from './texts.js';

const MAX_FILE_BYTES = 100 * 2 ** 20;
const VIETNAM_TIME = new Intl.DateTimeFormat('vi-VN', {
  timeZone: 'Asia/Ho_Chi_Minh',
  hour: '2-digit',
  minute: '2-digit',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

const byId = id => document.getElementById(id);
const fill = (text, values) => text.replace(/\{(\w+)\}/g, (_, name) => values[name]);

const state = {
  language: navigator.language.startsWith('vi') ? 'vi' : 'en',
  code: '',
  deed: null,
  problem: null,
  /** `{ name, sha256 }`, or `{ refusal }`. */
  file: null,
};

byId('form').addEventListener('submit', event => {
  event.preventDefault();
  lookUp(byId('code').value);
});
byId('choose').addEventListener('click', () => byId('file').click());
byId('file').addEventListener('change', async ({ target }) => {
  const [chosen] = target.files;
  if (!chosen) return;
  state.file = await examine(chosen);
  target.value = '';
  if (!state.deed && state.file.code) await lookUp(state.file.code);
  render();
  window.scrollTo(0, 0);
});
byId('language').addEventListener('click', () => {
  state.language = state.language === 'vi' ? 'en' : 'vi';
  render();
  // A refusal's words come from the server.
  if (state.problem) lookUp(state.code);
});
window.addEventListener('hashchange', followAddress);
followAddress();

function followAddress() {
  state.file = null;
  render();
  if (window.location.hash.length > 1) lookUp(window.location.hash.slice(1));
}

async function lookUp(code) {
  Object.assign(state, { code, deed: null, problem: null });
  byId('code').value = code;
  byId('submit').disabled = true;
  byId('result').hidden = true;
  const outcome = await fetch('checks', {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'accept-language': state.language },
    body: JSON.stringify({ code }),
    signal: AbortSignal.timeout(20_000),
  })
    .then(async reply => ({ [reply.ok ? 'deed' : 'problem']: await reply.json() }))
    .catch(() => ({ problem: { title: TEXTS[state.language].offline } }));
  if (state.code !== code) return;
  Object.assign(state, outcome);
  byId('submit').disabled = false;
  render();
  if (!byId('result').hidden) window.scrollTo(0, 0);
}

/** The file stays in the browser: only the code inside it is ever sent. */
async function examine(file) {
  if (file.size > MAX_FILE_BYTES) return { refusal: 'tooLarge' };
  const bytes = await file.arrayBuffer().catch(() => null);
  if (!bytes) return { refusal: 'unreadable' };
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  const text = new TextDecoder('latin1').decode(bytes);
  return {
    name: file.name,
    sha256: [...digest].map(byte => byte.toString(16).padStart(2, '0')).join(''),
    code: /\/CheckUrl \([^)]{0,300}#(\w{26})\)/.exec(text)?.[1],
  };
}

/** The tone and the text of the result, or nothing. */
function verdictOf({ deed, problem, file }) {
  if (file?.refusal) return ['caution', file.refusal];
  if (problem?.code === 'check_code_unknown') return ['bad', 'unknown'];
  if (problem?.code === 'integrity_failed') return ['bad', 'damaged'];
  if (problem && problem.code !== 'check_code_invalid') return ['caution', 'failed'];
  if (!deed) return file && !file.code ? ['caution', 'noCode'] : [];
  const tone = deed.corrections.length > 0 ? 'caution' : 'good';
  if (!file) return [tone, 'genuine'];
  return file.sha256 === deed.receipt.entry.documentSha256
    ? [tone, 'sameFile']
    : ['bad', 'otherFile'];
}

function render() {
  const { language, code, deed, problem, file } = state;
  const texts = TEXTS[language];
  document.documentElement.lang = language;
  for (const node of document.querySelectorAll('[data-text]')) {
    node.textContent = texts[node.dataset.text];
  }

  const isMistyped = problem?.code === 'check_code_invalid';
  show('error', isMistyped && problem.title);
  byId('code').ariaInvalid = String(isMistyped);

  const [tone, verdict] = verdictOf(state);
  const [heading, explanation] = (texts[verdict] ?? []).map(text =>
    fill(text, { file: file?.name, message: problem?.title }),
  );
  Object.assign(byId('result'), { hidden: !tone, className: tone ?? '' });
  show('verdict', heading);
  show('explanation', explanation);
  byId('specimen').hidden = !deed?.specimen;
  byId('facts').hidden = !deed;
  byId('facts').replaceChildren(...(deed ? factsOf(deed, texts) : []));
  const deeds = deed?.corrections.map(correction => nameOf(correction, texts)).join('; ');
  show('corrections', deeds && fill(texts.corrected, { deeds }));
  byId('app').hidden = !deed || !/Android|iPhone|iPad/.test(navigator.userAgent);
  byId('app').href = `notary://check/${encodeURIComponent(code)}`;
}

function show(id, text) {
  Object.assign(byId(id), { hidden: !text, textContent: text || '' });
}

function nameOf({ bookNumber, registryNumber, notarizedAt }, texts) {
  const time = VIETNAM_TIME.format(new Date(notarizedAt));
  return fill(texts.deed, { number: bookNumber ?? registryNumber, time });
}

function factsOf(deed, texts) {
  const facts = {
    office: deed.officeName,
    address: deed.officeAddress,
    notary: deed.notaryName,
    bookNumber: deed.bookNumber,
    registryNumber: deed.registryNumber,
    date: VIETNAM_TIME.format(new Date(deed.notarizedAt)),
    corrects: deed.corrects && nameOf(deed.corrects, texts),
  };
  const element = (tag, ...children) => {
    const node = document.createElement(tag);
    node.append(...children);
    return node;
  };
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => element('div', element('dt', texts[label]), element('dd', value)));
}
