// The viewer page's first script. The worker parses the file and decodes its photos, away from the
// thread that draws and scrolls. It starts up while the page is still reading the rest of pdf.js.
declare global {
  var viewerWorker: Worker;
}

const source = document.getElementById('worker')?.textContent ?? '';
const address = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
globalThis.viewerWorker = new Worker(address);

export {};
