import type { ReadField } from '../recognizer';
import { parseCardQr } from './extract/card-codes';
import { flattenLight } from './image/flatten-light';
import { decodeGray } from './image/gray';
import { readQr } from './readers/qr';

const LONGEST_SIDE = 2600;

export async function readCardQr(photo: Buffer): Promise<ReadField[] | null> {
  const image = await decodeGray(photo, LONGEST_SIDE);
  const text = (await readQr(image)) ?? (await readQr(flattenLight(image)));
  return text === null ? null : parseCardQr(text);
}
