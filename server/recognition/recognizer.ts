import type { Region } from '@notary/core/contract/case-view';

export type PageKind =
  'id_front' | 'id_back' | 'land_certificate' | 'vehicle_registration' | 'contract' | 'other';

/** A value as read, in canonical form, and unconfirmed until a person confirms it. */
export interface ReadField {
  key: string;
  value: string;
  confidence: number;
  /** Where it stands on the image as given. Null when it came from a code. */
  region: Region | null;
}

export interface PageReading {
  kind: PageKind;
  fields: ReadField[];
  text: string;
  /** What a card's QR code and machine-readable zone say, each by itself. */
  codes: { qr: ReadField[] | null; mrz: ReadField[] | null };
  /** The clockwise turn that sets the image upright. */
  turn: 0 | 90 | 180 | 270;
}

export interface Recognizer {
  /** `urgent` is for a person who waits at the screen: it goes before queued case pages. */
  readPage(image: Buffer, options?: { urgent?: boolean }): Promise<PageReading>;
  /** Only the QR code of an ID card, which is far quicker. Null when there is none to read. */
  readCardQr(image: Buffer): Promise<ReadField[] | null>;
  close(): Promise<void>;
}
