import { getCase } from '@notary/core/contract/case-view';
import { downloadDocument } from '@notary/core/contract/signing';

export const viewOf = theCase => theCase.office.clerk.call(getCase, { params: theCase.params });

/** The case's newest document, as the clerk downloads it. */
export async function pdfOf(theCase): Promise<Buffer> {
  const { document } = await viewOf(theCase);
  const file = await theCase.office.clerk.call(downloadDocument, { params: { id: document.id } });
  return Buffer.from(file.bytes);
}

export async function closedReason(theCase, action: string) {
  return (await viewOf(theCase)).actions.find(offer => offer.action === action).closed;
}
