// The script of the viewer page. scripts/generate.mjs bundles it with pdf.js into one HTML text,
// which runs in a WebView or a sandboxed frame. It has no network, and gets its PDF in messages.
import { toByteArray } from 'base64-js';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ViewerCommand, ViewerReport } from './messages';

/** Bounds the memory of one drawn page, whatever the zoom. */
const MAX_CANVAS_PIXELS = 6_000_000;
const END_TOLERANCE = 32;
/** About one photographed page. Smaller ranges cost more in messages than they save in bytes. */
const RANGE_BYTES = 256 * 1024;

interface Leaf {
  page: PDFPageProxy;
  element: HTMLElement;
  /** The width in CSS pixels at which it is drawn, or 0. */
  drawnWidth: number;
}

/** Only the parts of the file that are drawn cross over. All of a long deed would take seconds. */
class FileInApp extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    report({ type: 'wants', begin, end });
  }
}

const scroller = document.documentElement;
const leaves: Leaf[] = [];
let pageCount = 0;
let drawing = Promise.resolve();
let opening: Promise<void> | undefined;
let file: FileInApp | undefined;

function report(message: ViewerReport): void {
  const text = JSON.stringify(message);
  const { ReactNativeWebView } = window as {
    ReactNativeWebView?: { postMessage(text: string): void };
  };
  if (ReactNativeWebView) ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

async function open(length: number): Promise<void> {
  file = new FileInApp(length, null);
  const pdf = await getDocument({
    range: file,
    rangeChunkSize: RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    useWasm: false,
  }).promise;
  pageCount = pdf.numPages;
  // The first page shows before the others' sizes are known.
  addLeaf(await pdf.getPage(1));
  update();
  await drawing;
  const others = Array.from({ length: pageCount - 1 }, (_, index) => pdf.getPage(index + 2));
  (await Promise.all(others)).forEach(addLeaf);
  update();
}

function addLeaf(page: PDFPageProxy): void {
  const { width, height } = page.getViewport({ scale: 1 });
  const element = document.createElement('section');
  element.style.aspectRatio = `${width} / ${height}`;
  leaves.push({ page, element, drawnWidth: 0 });
  document.body.append(element);
}

/** Draws the pages in the window and then those near it, and frees the others. */
function update(): void {
  drawing = drawing
    .then(async () => {
      if (leaves.length === 0 || innerHeight === 0) return;
      const near = leavesWithin(innerHeight);
      for (const leaf of leaves) if (leaf.drawnWidth > 0 && !near.includes(leaf)) free(leaf);
      for (const leaf of leavesWithin(0)) {
        await draw(leaf);
        reportPosition();
      }
      for (const leaf of near) await draw(leaf);
    })
    .catch(() => report({ type: 'failed' }));
}

function leavesWithin(margin: number): Leaf[] {
  return leaves.filter(({ element }) => {
    const { top, bottom } = element.getBoundingClientRect();
    return bottom > -margin && top < innerHeight + margin;
  });
}

function reportPosition(): void {
  const scrolledOut = scroller.scrollTop + innerHeight >= scroller.scrollHeight - END_TOLERANCE;
  const atEnd = scrolledOut && Boolean(leaves[pageCount - 1]?.drawnWidth);
  const passed = leaves.filter(
    ({ element }) => element.getBoundingClientRect().top < innerHeight / 2,
  ).length;
  report({
    type: 'position',
    page: atEnd ? pageCount : Math.max(1, passed),
    pages: pageCount,
    atEnd,
  });
}

async function draw(leaf: Leaf): Promise<void> {
  const { page, element } = leaf;
  const cssWidth = element.clientWidth;
  if (leaf.drawnWidth === cssWidth) return;
  const { width, height } = page.getViewport({ scale: 1 });
  const sharp = (cssWidth * Math.max(2, devicePixelRatio)) / width;
  const viewport = page.getViewport({
    scale: Math.min(sharp, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const [{ items }] = await Promise.all([
    page.getTextContent(),
    page.render({ canvas, viewport }).promise,
  ]);

  // A screen reader gets the words of the page, which a canvas does not have.
  const words = document.createElement('p');
  words.textContent = items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  element.replaceChildren(canvas, words);
  leaf.drawnWidth = cssWidth;
}

function free(leaf: Leaf): void {
  // WebKit otherwise holds a canvas's memory until it collects garbage.
  leaf.element.querySelector('canvas')?.setAttribute('width', '0');
  leaf.element.replaceChildren();
  leaf.page.cleanup();
  leaf.drawnWidth = 0;
}

function zoomTo(zoom: number): void {
  const place = (scroller.scrollTop + innerHeight / 2) / scroller.scrollHeight;
  document.body.style.width = `${zoom * 100}%`;
  scrollTo(
    (scroller.scrollWidth - innerWidth) / 2,
    place * scroller.scrollHeight - innerHeight / 2,
  );
  update();
}

function obey({ data, source }: MessageEvent<string | ViewerCommand>): void {
  if (source && source !== window.parent) return;
  const command = typeof data === 'string' ? (JSON.parse(data) as ViewerCommand) : data;
  if (command.type === 'open')
    opening = open(command.length).catch(() => report({ type: 'failed' }));
  if (command.type === 'range') {
    const { begin, bytes } = command;
    file?.onDataRange(begin, typeof bytes === 'string' ? toByteArray(bytes) : bytes);
  }
  if (command.type === 'zoom') zoomTo(command.zoom);
  if (command.type === 'end') void opening?.then(() => scrollTo(scrollX, scroller.scrollHeight));
}

GlobalWorkerOptions.workerPort = viewerWorker;
viewerWorker.addEventListener('error', () => report({ type: 'failed' }));
// Android's WebView sends its messages to the document, so they are caught on the way down.
addEventListener('message', obey, { capture: true });
addEventListener('scroll', update, { passive: true });
addEventListener('resize', update);
report({ type: 'ready' });
