import { getCase } from '@notary/core/contract/case-view';
import { correctCase } from '@notary/core/contract/drafting';
import { downloadDocument } from '@notary/core/contract/signing';
import { checkCodeIn } from '@notary/core/proofs/check-code';
import { advanceCase } from '../../demo/case-steps';

export async function pdfOf({ office: { clerk }, id }): Promise<Buffer> {
  const { document } = await clerk.call(getCase, { params: { id } });
  return Buffer.from((await clerk.call(downloadDocument, { params: { id: document.id } })).bytes);
}

export async function codeOf(theCase): Promise<string> {
  return checkCodeIn(await pdfOf(theCase));
}

export async function sealCorrection({
  office,
  parties,
  transaction,
  witnessPhoto,
  id: originalId,
}) {
  const request = { params: { id: originalId }, body: { reason: 'Sai diện tích' } };
  const { id } = await parties[0].call(correctCase, request);
  const fields = { correction: 'Sửa diện tích thành 88,5 m².' };
  const plan = { office, parties, transaction, witnessPhoto, fields, pages: [] };
  await advanceCase(plan, id, 'draft', 'sealed');
  return { ...plan, id };
}
