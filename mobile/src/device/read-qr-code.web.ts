import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// The library's default is a CDN. scripts/generate.mjs puts the file beside the app.
prepareZXingModule({
  overrides: { locateFile: (name: string) => `${process.env.EXPO_BASE_URL ?? ''}/${name}` },
});

export async function readQrCode(frame: ImageData): Promise<string | undefined> {
  const [code] = await readBarcodes(frame, { formats: ['QRCode'], maxNumberOfSymbols: 1 });
  return code?.text;
}
