import { readFile } from 'node:fs/promises';
import { giveConsent, unlockDevice } from '@notary/core/contract/identity';
import { MINUTE, later } from '@notary/core/time';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { uploadSelfie } from '../server/identity/testing/visitors';
import { MARKS, SELLER, markedSale } from '../server/privacy/testing/marked-sale';
import { findMarks, serverTraces } from '../server/privacy/testing/traces';
import { caseAt, expect, snap, test } from './harness';
import { button, row, shown } from './locators';

const RECEIPT_CODE = /^\w{6}(-\w{5}){4}$/;

async function requestDeletion(page: Page) {
  await button(page, 'Request deletion').click();
  await button(page, 'Send the request').click();
  await expect(shown(page, 'Open')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The demo's minute must not run out while the browser is slow. */
function stopTheClock({ ctx }, at = ctx.clock.now()) {
  ctx.clock = { now: () => at };
}

async function letTheWaitPass(server) {
  stopTheClock(server, later(server.ctx.clock.now(), MINUTE));
  await server.background.runDue();
}

/** Web storage, cookies, cached replies and every IndexedDB record, with bytes in hex. */
function browserStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const result = request => new Promise(done => (request.onsuccess = () => done(request.result)));
    const withBytes = (_, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? Array.from(new Uint8Array(value), byte => byte.toString(16).padStart(2, '0')).join('')
        : value;
    const places = { ...localStorage, ...sessionStorage };
    places.names = JSON.stringify([Object.keys(places), document.cookie, await caches.keys()]);
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const records = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        places[name] = JSON.stringify(records, withBytes);
      }
      database.close();
    }
    return places;
  });
}

test('acceptance 12: a deletion request is created open, and later reaches done', async ({
  server,
  openAs,
}) => {
  const { parties } = await caseAt(server, 'submitted');
  const page = await openAs(parties[0], '/profile');
  await row(page, 'Delete my data').click();
  await expect(shown(page, 'Cases under way: 1')).toBeVisible();
  await snap(page, 'privacy-deletion');

  stopTheClock(server);
  await requestDeletion(page);
  await button(page, 'Withdraw the request').click();
  await requestDeletion(page);
  const code = await shown(page, RECEIPT_CODE).innerText();
  await snap(page, 'privacy-open');

  await letTheWaitPass(server);
  await expect(shown(page, 'The data is erased')).toBeVisible();
  await snap(page, 'privacy-erased');
  await page.reload();
  await button(page, 'Check a deletion request').click();
  await page.getByLabel('Receipt code').fill(code.toLowerCase().replaceAll('-', ' '));
  await button(page, 'Check').click();
  await expect(shown(page, 'Done')).toBeVisible();
  await snap(page, 'privacy-receipt');
});

test('marked data is in no address and nowhere in the browser’s storage, and a deed keeps its owner’s account', async ({
  server,
  openAs,
}) => {
  const sale = await markedSale(server);
  const page = await openAs(sale.seller);
  const addresses = [];
  page.on('request', request => addresses.push(request.url()));
  await page.goto(`${server.publicUrl}/app/cases/${sale.id}`);
  await expect(shown(page, sale.buyer.fullName).first()).toBeVisible();
  await expect(page.getByText(SELLER.idNumber)).toHaveCount(0);
  await page.goto(`${server.publicUrl}/app/documents/${sale.document.id}`);
  await expect
    .poll(async () => (await browserStorage(page))['notary-vault'])
    .toContain('document.');

  await page.goto(`${server.publicUrl}/app/profile`);
  await row(page, 'Export my data').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(Buffer.from(files['data.json']).toString()).account).toMatchObject(SELLER);
  await expect(page.getByRole('dialog')).toBeHidden();
  await snap(page, 'privacy-profile');

  await row(page, 'Who looked').click();
  await expect(shown(page, 'LÊ THỊ THƯ').first()).toBeVisible();
  await snap(page, 'privacy-viewers');
  await button(page, 'Back').click();

  await row(page, 'Delete my data').click();
  await expect(shown(page, 'Your account will stay')).toBeVisible();
  await snap(page, 'privacy-retained');
  stopTheClock(server);
  await requestDeletion(page);
  await letTheWaitPass(server);
  await expect(shown(page, 'The account stays')).toBeVisible();
  await expect(shown(page, /^The law requires .* until \d\d\/\d\d\/\d{4}\./)).toBeVisible();
  await snap(page, 'privacy-refused');

  await server.background.stop();
  const stored = await browserStorage(page);
  expect(stored['vault.replies'].length).toBeGreaterThan(1000);
  const traces = { ...stored, ...(await serverTraces(server)), addresses: addresses.join('\n') };
  expect(findMarks(traces, MARKS)).toEqual([]);
});

test('withdrawing consent deletes the photos, and a deletion request made offline is sent later', async ({
  server,
  openAs,
}) => {
  const person = await server.person();
  await person.call(giveConsent, { body: { purpose: 'ekyc', version: 1 } });
  await person.call(unlockDevice, { body: { selfieRef: await uploadSelfie(person.call) } });
  const page = await openAs(person, '/profile');
  await row(page, 'Consents').click();
  await expect(shown(page, 'In force')).toBeVisible();
  await expect(shown(page, 'Selfie')).toBeVisible();
  await snap(page, 'privacy-consents');
  await button(page, 'Withdraw consent').click();
  await button(page, 'Withdraw and delete photos').click();
  await expect(shown(page, 'Withdrawn')).toBeVisible();
  await expect(shown(page, 'Selfie')).toBeHidden();

  stopTheClock(server);
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await row(page, 'Delete my data').click();
  await button(page, 'Request deletion').click();
  await button(page, 'Send the request').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await snap(page, 'privacy-offline');
  await page.context().setOffline(false);
  await expect(shown(page, 'Open')).toBeVisible();
});
