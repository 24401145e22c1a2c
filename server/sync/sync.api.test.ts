import { getUnreadAlerts, listAlerts, markAlertsRead } from '@notary/core/contract/alerts';
import { getCase } from '@notary/core/contract/case-view';
import { listSyncJobs, retrySyncJob } from '@notary/core/contract/sync';
import { HOUR, MINUTE, SECOND } from '@notary/core/time';
import { afterEach, expect, test, vi } from 'vitest';
import { sha256 } from '../platform/sha256';
import { caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { STUCK_AFTER, queueDueSyncs, sendDeedJob } from './queue-sync';

const server = useTestServer();
afterEach(() => {
  server.authority.behaviour = 'accept';
  vi.restoreAllMocks();
});

const jobOf = async ({ office }) =>
  (await office.manager.call(listSyncJobs, { query: {} })).items[0];
const viewOf = ({ office, params }) => office.clerk.call(getCase, { params });
const retry = async sale =>
  sale.office.manager.call(retrySyncJob, { params: { id: (await jobOf(sale)).id } });
async function pass(milliseconds = 0) {
  server.clock.advance(milliseconds);
  await queueDueSyncs.run(server.ctx);
  await server.background.runJobs(sendDeedJob.name);
}

test('the authority gets the record with its PDF, and acceptance archives the case', async () => {
  const sale = await caseAt(server, 'sealed');
  const submit = vi.spyOn(server.authority, 'submit');
  expect(await jobOf(sale)).toMatchObject({ status: 'queued', attempts: 0, canRetry: false });
  await pass();

  const view = await viewOf(sale);
  expect(view.status).toBe('archived');
  expect(await jobOf(sale)).toMatchObject({ status: 'accepted', attempts: 1, nextTryAt: null });
  await expect(retry(sale)).rejects.toMatchObject({ code: 'sync_not_retryable' });
  const [[{ key, record, pdf }]] = submit.mock.calls;
  expect(sha256(pdf)).toBe(view.document.sha256);
  expect(record).toMatchObject({
    format: 'notary-deed',
    version: 1,
    key,
    registryNumber: view.registryNumber,
    bookNumber: view.bookNumber,
    feeVnd: view.feeVnd,
    parties: [
      { side: 'A', capacity: 'seller', fullName: 'ĐẶNG VĂN ĐỨC' },
      { side: 'B', capacity: 'buyer', fullName: 'VŨ THỊ HOÀ' },
    ],
    assets: [{ type: 'land', serial: sale.fields['land.serial'] }],
    document: { sha256: view.document.sha256 },
    checkpoint: expect.any(Object),
  });

  const [seller, buyer] = sale.parties;
  const { items } = await buyer.call(listAlerts, { query: {} });
  expect(items[0]).toMatchObject({ caseId: sale.id, status: 'archived', read: false });
  expect(items.map(alert => alert.kind)).toEqual(
    expect.arrayContaining(['invited', 'turn_to_sign']),
  );
  expect((await buyer.call(getUnreadAlerts)).count).toBe(items.length);
  await buyer.call(markAlertsRead, { body: { caseId: sale.id } });
  expect(await buyer.call(getUnreadAlerts)).toEqual({ count: 0, newest: [] });
  expect((await seller.call(getUnreadAlerts)).count).toBeGreaterThan(0);
});

test('a failed job is sent again after 1, 5 and 30 minutes, 2 and 6 hours, then waits', async () => {
  const sale = await caseAt(server, 'sealed');
  server.authority.behaviour = 'unreachable';
  const submit = vi.spyOn(server.authority, 'submit');
  await pass();
  for (const [index, pause] of [MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 6 * HOUR].entries()) {
    const { nextTryAt, updatedAt } = await jobOf(sale);
    expect(new Date(nextTryAt) - new Date(updatedAt)).toBe(pause);
    await pass(pause - 30 * SECOND);
    expect(await jobOf(sale)).toMatchObject({ status: 'failed', attempts: index + 1 });
    await pass(30 * SECOND);
  }
  await pass(48 * HOUR);
  const waiting = { status: 'failed', attempts: 6, lastError: 'unreachable', nextTryAt: null };
  expect(await jobOf(sale)).toMatchObject(waiting);

  server.authority.behaviour = 'accept';
  await retry(sale);
  await pass();
  expect(await jobOf(sale)).toMatchObject({ status: 'accepted', attempts: 7, lastError: null });
  expect(new Set(submit.mock.calls.map(([{ key }]) => key)).size).toBe(1);
});

test("a rejection shows the authority's code and waits for this office's manager", async () => {
  const sale = await caseAt(server, 'sealed');
  server.authority.behaviour = 'reject';
  await pass();
  await pass(24 * HOUR);
  const job = await jobOf(sale);
  expect(job).toMatchObject({ status: 'rejected', attempts: 1, lastError: 'E-SPECIMEN-422' });
  expect((await viewOf(sale)).status).toBe('notarized');

  const params = { id: job.id };
  const office = await server.office();
  expect(await jobOf({ office })).toBeUndefined();
  await expect(office.manager.call(retrySyncJob, { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(sale.office.clerk.call(retrySyncJob, { params })).rejects.toMatchObject({
    code: 'role_forbidden',
  });
  server.authority.behaviour = 'accept';
  await retry(sale);
  await pass();
  expect((await viewOf(sale)).status).toBe('archived');
});

test('a job whose server stopped while sending is taken over, and a late failure changes nothing', async () => {
  const sale = await caseAt(server, 'sealed');
  let wake;
  vi.spyOn(server.authority, 'submit').mockImplementationOnce(
    () => new Promise(resolve => (wake = resolve)),
  );
  const hung = pass();
  await vi.waitUntil(() => wake, 30_000);
  expect((await jobOf(sale)).status).toBe('sending');

  await pass(STUCK_AFTER);
  wake({ result: 'unreachable' });
  await hung;
  expect(await jobOf(sale)).toMatchObject({ status: 'accepted', attempts: 2 });
  expect((await viewOf(sale)).timeline.filter(step => step.kind === 'archived')).toHaveLength(1);
});

test('an altered file is never sent', async () => {
  const sale = await caseAt(server, 'sealed');
  const { fileRef } = (await viewOf(sale)).document;
  await server.blobs.delete(fileRef);
  await server.blobs.put(
    fileRef,
    Buffer.from('another file, long enough to be taken for a ciphertext'),
  );
  await pass();
  expect(await jobOf(sale)).toMatchObject({ status: 'failed', lastError: 'integrity_failed' });
  expect(server.authority.records.has(sale.id)).toBe(false);
});
