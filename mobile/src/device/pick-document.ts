import { Problem } from '@notary/core/problem';
import { getDocumentAsync } from 'expo-document-picker';
import { discardLeftover } from './leftovers';
import { readPicked } from './read-picked';

/** Null if the user backed out. A file over the limit is refused before it is read. */
export async function pickDocument(
  mimeTypes: string[],
  maxBytes: number,
): Promise<{ bytes: Uint8Array; name: string } | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  try {
    if ((picked.size ?? 0) > maxBytes) {
      throw new Problem('file_too_large', {
        values: { megabytes: Math.floor(maxBytes / 2 ** 20) },
      });
    }
    return { bytes: await readPicked(picked), name: picked.name };
  } finally {
    discardLeftover(picked.uri);
  }
}
