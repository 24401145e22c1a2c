import type { PageReading, ReadField } from '../recognizer';
import { readCardQr } from './read-card-qr';
import type { Readers } from './read-lines';
import { readPage } from './read-page';

let readers: Promise<Readers> | undefined;

export async function page(photo: Uint8Array): Promise<PageReading> {
  readers ??= loadReaders();
  return readPage(Buffer.from(photo), await readers);
}

export function cardQr(photo: Uint8Array): Promise<ReadField[] | null> {
  return readCardQr(Buffer.from(photo));
}

/** Imported late, so that the thread that only reads QR codes never loads the models. */
async function loadReaders(): Promise<Readers> {
  const { loadPaddle } = await import('./readers/paddle');
  const { loadTesseract } = await import('./readers/tesseract');
  const [paddle, tesseract] = await Promise.all([loadPaddle(), loadTesseract()]);
  return { paddle, tesseract };
}
