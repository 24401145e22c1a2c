import heicDecode from 'heic-decode';

/** Decodes a HEIC photo to RGBA, already turned upright. */
export default function decode(buffer: Uint8Array): ReturnType<typeof heicDecode> {
  return heicDecode({ buffer });
}
