import { readFile } from 'node:fs/promises';
import { getCase } from '@notary/core/contract/case-view';
import { DEMO_PIN } from '@notary/core/contract/demo';
import { listSyncJobs } from '@notary/core/contract/sync';
import { MINUTE, vietnamYear } from '@notary/core/time';
import { sha256 } from '../server/platform/sha256';
import { WRONG_PIN, rivalSales, roundAt } from '../server/signing/testing/rounds';
import { expect, snap, test } from './harness';
import { button } from './locators';
import { giveConsent, takeSelfie } from './steps/identity';
import { enterPin, readAndSign, readToTheEnd, signAndSeal, witnessSigning } from './steps/signing';

const signing = ({ id }) => `/cases/${id}/signing`;

/** Runs in the page. */
async function damageKeptDocument() {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const vault = await done(indexedDB.open('notary-vault'));
  const files = () => vault.transaction('files', 'readwrite').objectStore('files');
  const name = (await done(files().getAllKeys())).find(key => key.startsWith('document.'));
  const bytes = await done(files().get(name));
  bytes[2000] ^= 1;
  await done(files().put(bytes, name));
}

test("acceptance 6: the notary's sign button is disabled while a party is unsigned", async ({
  server,
  openAs,
}) => {
  const round = await roundAt(server, 'witnessed');
  await round.sign(round.parties[0]);
  const page = await openAs(round.notary, signing(round));
  await expect(button(page, 'Sign and seal')).toBeDisabled();
  await expect(page.getByText('The notary signs last')).toBeVisible();
  await snap(page, 'signing-notary-waits');

  await round.sign(round.parties[1]);
  await expect(button(page, 'Sign and seal')).toBeEnabled();
});

test('acceptance 7: the notary signs, and the case is notarized, numbered and queued', async ({
  server,
  openAs,
}) => {
  const round = await roundAt(server, 'signed');
  const page = await openAs(round.notary, signing(round));
  await signAndSeal(page);
  const registryNumber = `${round.office.unitCode}/${vietnamYear(server.clock.now())}/000001`;
  await expect(page.getByText('Notarized', { exact: true })).toBeVisible();
  await expect(page.getByText(registryNumber)).toBeVisible();
  await snap(page, 'signing-sealed');
  const { items } = await round.office.manager.call(listSyncJobs, { query: {} });
  expect(items).toMatchObject([{ caseId: round.id, status: 'queued' }]);
});

test('acceptance 10: an altered file shows "Document integrity failed" and cannot be shared', async ({
  server,
  openAs,
}) => {
  const round = await roundAt(server, 'sealed');
  const { id, fileRef, sha256: sealedHash } = round.document;
  const page = await openAs(round.parties[0], `/documents/${id}`);
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await snap(page, 'document');
  await button(page, 'Share').click();
  await snap(page, 'document-share');
  const download = page.waitForEvent('download');
  await page.getByText('Download the PDF').click();
  expect(sha256(await readFile(await (await download).path()))).toBe(sealedHash);
  await page.getByRole('tab', { name: 'Details' }).click();
  await expect(page.getByText('Integrity checked')).toBeVisible();
  await snap(page, 'document-details');

  const expectRefusal = async () => {
    await page.reload();
    await expect(page.getByText('Document integrity failed')).toBeVisible();
    await expect(button(page, 'Share')).toHaveCount(0);
  };
  // First the copy on the device, opened while the server cannot be reached.
  await page.route('**/file', route => route.abort());
  await page.reload();
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await page.evaluate(damageKeptDocument);
  await expectRefusal();

  // Then the device's own check, of bytes altered after they left the server.
  const body = await round.download();
  body[2000] ^= 1;
  await page.route('**/file', route => route.fulfill({ body, contentType: 'application/pdf' }));
  await expectRefusal();
  await page.unroute('**/file');

  const stored = await server.blobs.get(fileRef);
  stored[2000] ^= 1;
  await server.blobs.put(fileRef, stored);
  await expectRefusal();
  await snap(page, 'document-damaged');
});

test('a party sees the notary, reads, chooses a PIN and signs, and another rejects', async ({
  server,
  openAs,
}) => {
  const round = await roundAt(server, 'forwarded');
  const [seller, buyer] = round.parties;
  const page = await openAs(seller, signing(round));
  await expect(page.getByText('See the notary to sign')).toBeVisible();
  await expect(button(page, 'Sign')).toBeDisabled();

  const notary = await openAs(round.notary, signing(round));
  await witnessSigning(notary, [seller.fullName]);
  await expect(page.getByText('Read to the last page')).toBeVisible();
  await snap(page, 'signing-party');
  await readToTheEnd(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Needs connection').first()).toBeVisible();
  await expect(button(page, 'Sign')).toBeDisabled();
  await page.context().setOffline(false);

  await button(page, 'Sign').click();
  await enterPin(page, '123456');
  await expect(page.getByText('A run of digits is easy to guess')).toBeVisible();
  await snap(page, 'pin-choose');
  await enterPin(page);
  await enterPin(page, WRONG_PIN);
  await expect(page.getByText('The two PINs differ')).toBeVisible();
  await page.keyboard.press('Escape');
  await readAndSign(page, { firstPin: true });
  await snap(page, 'signing-signed');

  const other = await openAs(buyer, signing(round));
  await button(other, 'Reject').click();
  await other.getByLabel('Reason').fill('Sai diện tích');
  await other.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(other.getByText('Sai diện tích').first()).toBeVisible();
  await expect(page.getByText('Nothing to sign')).toBeVisible();
});

test('three wrong PINs lock signing with a countdown, and the PIN is then reset and changed', async ({
  server,
  openAs,
}) => {
  const round = await roundAt(server, 'witnessed');
  const [seller] = round.parties;
  const page = await openAs(seller, signing(round));
  await readToTheEnd(page);
  await button(page, 'Sign').click();
  await expect(page.getByText(`Demo accounts sign with ${DEMO_PIN}`)).toBeVisible();
  await snap(page, 'pin-enter');
  await page.keyboard.type(WRONG_PIN);
  await expect(page.getByText('Tries left: 2')).toBeVisible();
  await enterPin(page, WRONG_PIN);
  await expect(page.getByText('Tries left: 1')).toBeVisible();
  await enterPin(page, WRONG_PIN);
  await expect(page.getByText(/Try again in 1[45]:\d\d/)).toBeVisible();
  await snap(page, 'pin-locked');

  const pin = '739204';
  await button(page, 'Forgot your PIN?').click();
  await expect(page.getByText('Valid until')).toBeVisible();
  await snap(page, 'pin-settings');
  await page.getByText('Reset PIN').click();
  await enterPin(page, pin + pin);
  await giveConsent(page);
  await takeSelfie(page);
  await button(page, /Use .*code/).click();
  await snap(page, 'pin-reset');
  await page.getByRole('dialog').getByRole('button', { name: 'Reset PIN' }).click();
  await expect(page.getByText('Your PIN is saved')).toBeVisible();

  server.clock.advance(15 * MINUTE);
  await page.reload();
  await page.getByText('Change PIN').click();
  await enterPin(page, WRONG_PIN + DEMO_PIN + DEMO_PIN);
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await enterPin(page, pin);
  await expect(page.getByText('Your PIN is saved')).toBeVisible();
  await page.goto(`${server.publicUrl}/app${signing(round)}`);
  await readAndSign(page);
});

test('the notary answers a warning that arose after the parties signed', async ({
  server,
  openAs,
}) => {
  const [first, second] = await rivalSales(server);
  await first.sign(first.notary);
  const page = await openAs(second.notary, signing(second));
  await button(page, 'Sign and seal').click();
  await enterPin(page);
  await expect(page.getByText('needs your answer before you seal')).toBeVisible();
  await snap(page, 'signing-warning');
  for (const left of [2, 1]) {
    await expect(button(page, 'Justify')).toHaveCount(left);
    await button(page, 'Justify').first().click();
    await page.getByRole('textbox').fill('Giao dịch trước đã được hủy bỏ, có văn bản kèm theo.');
    await button(page, 'Save the justification').click();
  }
  await expect(button(page, 'Justify')).toHaveCount(0);
  await signAndSeal(page);
  expect((await second.notary.call(getCase, { params: second.params })).status).toBe('notarized');
});
