import { getCase } from '@notary/core/contract/case-view';
import { DEMO_PIN } from '@notary/core/contract/demo';
import { downloadDocument, getRootCertificate } from '@notary/core/contract/signing';
import { expect } from 'vitest';
import { fromPem } from '../../pades/certificates';
import { verifyPdf } from '../../pades/verify/verify-pdf';
import { sha256 } from '../../platform/sha256';
import { caseAt } from '../../testing/cases';

/** A case at `stage` whose pages are read, with the request by which anyone would sign it. */
export async function readyCase(desk, stage, details) {
  const theCase = await caseAt(desk, stage, details);
  await desk.background.runJobs('read-page');
  const { document } = await theCase.parties[0].call(getCase, theCase);
  const body = { pin: DEMO_PIN, contentSha256: document?.contentSha256 };
  return { ...theCase, signing: { params: { id: document?.id }, body } };
}

/** Downloads a sealed deed as a party would, checks its hash and signatures, and returns its case. */
export async function expectValidDeed(call, caseId: string) {
  const view = await call(getCase, { params: { id: caseId } });
  const pdf = Buffer.from((await call(downloadDocument, { params: view.document })).bytes);
  const roots = fromPem(Buffer.from((await call(getRootCertificate)).bytes).toString());
  expect(sha256(pdf)).toBe(view.document.sha256);
  expect((await verifyPdf(pdf, { roots, now: new Date() })).verdict).toBe('valid');
  return view;
}

/** Each office's numbers run from 1, and the authority got each deed under one key with one PDF. */
export async function expectEachDeedOnce(desk, submissions, total: number) {
  const deeds = await desk.query(`
    select c.id, c.status, c.registry_number, c.book_number, l.document_sha256,
      (select count(*)::int from sync_jobs where case_id = c.id) as jobs,
      row_number() over (partition by c.office_id, s.year order by l.position)::int as place
    from cases c join ledger_entries l on l.case_id = c.id join seals s on s.case_id = c.id`);
  expect(deeds).toHaveLength(total);
  for (const { status, jobs, registry_number, place } of deeds) {
    expect([status, jobs, Number(registry_number.split('/')[2])]).toEqual(['archived', 1, place]);
  }
  const received = submissions.map(
    ({ key, record, pdf }) =>
      `${key} ${record.registryNumber} ${sha256(Buffer.from(pdf, 'base64'))}`,
  );
  expect(new Set(received)).toEqual(
    new Set(deeds.map(deed => `${deed.id} ${deed.registry_number} ${deed.document_sha256}`)),
  );
}
