import type { Region } from '@notary/core/contract/case-view';
import sharp from 'sharp';
import { openPhoto } from '../platform/open-photo';
import type { PageReading, Recognizer } from './recognizer';

interface Size {
  width: number;
  height: number;
}

/**
 * In widths of the printed ID number. Both generations of card have the portrait left of the name,
 * from about the number's height down. The room around it allows for a tilted photo.
 */
const PORTRAIT = { width: 1.2, height: 1.6, aboveNumber: 0.4 };

/** The portrait on a card's front, set upright. Where it cannot be placed, the whole card. */
export async function cutPortrait(recognizer: Recognizer, card: Buffer): Promise<Buffer> {
  const reading = await recognizer.readPage(card, { urgent: true });
  const upright = await openPhoto(card).rotate(reading.turn).toBuffer({ resolveWithObject: true });
  const place = portraitPlace(reading, upright.info);
  return place ? sharp(upright.data).extract(place).jpeg({ quality: 90 }).toBuffer() : upright.data;
}

/** In pixels of the upright card. */
function portraitPlace({ fields, turn }: PageReading, card: Size): Region | null {
  const [number, name] = ['idNumber', 'fullName'].map(key => {
    const region = fields.find(field => field.key === key)?.region;
    return region && turned(region, turn);
  });
  if (!number || !name) return null;

  const unit = number.width * card.width;
  const right = Math.round(Math.min(number.left, name.left) * card.width);
  const left = Math.max(0, Math.round(right - PORTRAIT.width * unit));
  const top = Math.max(0, Math.round(number.top * card.height - PORTRAIT.aboveNumber * unit));
  const height = Math.min(card.height - top, Math.round(PORTRAIT.height * unit));
  return right - left > unit / 2 ? { left, top, width: right - left, height } : null;
}

function turned(region: Region, degrees: number): Region {
  if (degrees === 0) return region;
  const { left, top, width, height } = region;
  return turned({ left: 1 - top - height, top: left, width: height, height: width }, degrees - 90);
}
