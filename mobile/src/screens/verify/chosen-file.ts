import { checkCodeIn, MAX_CHECKED_FILE_BYTES } from '@notary/core/proofs/check-code';
import { create } from 'zustand';
import { sha256 } from '@/device/digest';
import { pickDocument } from '@/device/pick-document';

export interface ChosenFile {
  name: string;
  sha256: string;
  /** The check code that the file carries. */
  code: string | null;
}

/** Kept out of the route's parameters, so that no link can claim that a file matched. */
export const useChosenFile = create<{ file: ChosenFile | null }>(() => ({ file: null }));

/** Hashes a PDF on the device and lets go of its bytes. Null if the user backed out. */
export async function choosePdf(): Promise<ChosenFile | null> {
  const picked = await pickDocument(['application/pdf'], MAX_CHECKED_FILE_BYTES);
  if (!picked) return null;
  return { name: picked.name, sha256: await sha256(picked.bytes), code: checkCodeIn(picked.bytes) };
}
