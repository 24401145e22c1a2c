import {
  MAX_PHOTO_BYTES,
  MIN_SHORT_SIDE,
  photoSizeRefusal,
  type PhotoPurpose,
} from '@notary/core/photos';
import { Problem } from '@notary/core/problem';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { discardLeftover } from './leftovers';

interface Size {
  width: number;
  height: number;
}

export interface Photo {
  bytes: Uint8Array;
}

/** An A4 page at about 240 dpi: enough for small print and a card's QR code. */
const LONG_SIDE = 2800;
const JPEG_QUALITY = 0.88;
const PICKER_CLOSING_MS = 600;

/** Checks a picture's own size, shrinks it to a JPEG in memory, and deletes the files it used. */
export async function preparePhoto(uri: string, purpose: PhotoPurpose): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync().catch((cause: unknown) => {
      throw new Problem('photo_damaged', {}, { cause });
    });
    const refusal = photoSizeRefusal(purpose, original);
    if (refusal) throw new Problem(refusal);

    const size = shrunk(original, purpose);
    const image = size ? await context.resize(size).renderAsync() : original;
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    discardLeftover(saved.uri);
    for (const held of new Set([original, image])) held.release();

    const bytes = toByteArray(saved.base64 ?? '');
    if (bytes.length > MAX_PHOTO_BYTES) {
      throw new Problem('file_too_large', { values: { megabytes: MAX_PHOTO_BYTES / 2 ** 20 } });
    }
    return { bytes };
  } finally {
    context.release();
    discardLeftover(uri);
  }
}

/** The system's own picker needs no permission, and shows the app only what was picked. */
export async function pickPictures(multiple: boolean): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    orderedSelection: true,
  });
  // iOS answers while its picker is still closing. A camera closed under it would stay, blank.
  if (Platform.OS === 'ios') await new Promise(resolve => setTimeout(resolve, PICKER_CLOSING_MS));
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Null if it is small enough. A long strip never shrinks below the shortest side allowed. */
function shrunk({ width, height }: Size, purpose: PhotoPurpose): Size | null {
  const scale = Math.max(
    LONG_SIDE / Math.max(width, height),
    MIN_SHORT_SIDE[purpose] / Math.min(width, height),
  );
  return scale < 1
    ? { width: Math.round(width * scale), height: Math.round(height * scale) }
    : null;
}
