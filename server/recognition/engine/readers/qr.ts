import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Gray } from '../image/gray';

// Left to itself the library would fetch this file from a CDN.
const wasm = readFileSync(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The text of a QR code in the image, or null. */
export async function readQr({ pixels, width, height }: Gray): Promise<string | null> {
  const pgm = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const [code] = await readBarcodes(pgm, {
    formats: ['QRCode'],
    maxNumberOfSymbols: 1,
    tryInvert: false,
  });
  return code?.isValid ? new TextDecoder().decode(code.bytes) : null;
}
