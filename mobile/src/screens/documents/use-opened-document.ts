import type { Document } from '@notary/core/contract/case-view';
import { downloadDocument, getDocument } from '@notary/core/contract/signing';
import { isProblem } from '@notary/core/problem';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api';
import { openKeptFile, type CheckedFile } from '@/api/kept-file';
import { FILES } from '@/api/query-client';
import { sha256 } from '@/device/digest';

export interface OpenedDocument extends CheckedFile {
  sha256: string;
  /** Of the frozen content within these very bytes. A signer confirms it, so a sealed deed has none. */
  contentSha256: string | null;
}

/** With `holdStill`, another's signature does not reload the pages under someone who is reading. */
export function useOpenedDocument(
  document: Document,
  holdStill = false,
): UseQueryResult<OpenedDocument> {
  return useQuery({
    queryKey: [FILES, 'opened document', document.id, holdStill ? null : document.sha256],
    queryFn: () => openDocument(document),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}

async function openDocument(document: Document): Promise<OpenedDocument> {
  const input = { params: { id: document.id } };
  try {
    const { file, keep } = await openKeptFile(downloadDocument, input, document.sha256);
    const content = file.bytes.subarray(0, document.contentLength);
    const contentSha256 = document.final ? null : await sha256(content);
    return { file, keep, sha256: document.sha256, contentSha256 };
  } catch (error) {
    if (document.final || !isProblem(error, 'integrity_failed')) throw error;
    // Someone may have signed since the hash was read, which is no cause for alarm.
    const latest = await api(getDocument, input).catch(() => document);
    if (latest.sha256 === document.sha256) throw error;
    return openDocument(latest);
  }
}
