import type { PageReading, ReadField, Recognizer } from './recognizer';

const field = (key: string, value: string, confidence: number): ReadField => ({
  key,
  value,
  confidence,
  region: null,
});

const FIXED_FIELDS = [
  field('land.serial', 'AA00000001', 0.97),
  field('land.parcel', '12', 0.93),
  field('land.sheet', '3', 0.91),
  field('land.areaM2', '85.5', 0.78),
  field('land.address', 'Thôn Mẫu, xã Đông Ngạc, thành phố Hà Nội', 0.64),
];

/** The local version for tests: fixed fields of mixed confidence, whatever the image. */
export class FixedRecognizer implements Recognizer {
  async readPage(): Promise<PageReading> {
    return {
      kind: 'land_certificate',
      fields: FIXED_FIELDS,
      text: FIXED_FIELDS.map(({ value }) => value).join('\n'),
      codes: { qr: null, mrz: null },
      turn: 0,
    };
  }

  async readCardQr(): Promise<null> {
    return null;
  }

  async close(): Promise<void> {}
}
