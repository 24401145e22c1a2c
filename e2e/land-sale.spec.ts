import { readFile } from 'node:fs/promises';
import { getCase } from '@notary/core/contract/case-view';
import { SPECIMEN_PEOPLE } from '@notary/core/contract/demo';
import { listSyncJobs } from '@notary/core/contract/sync';
import { verifyPdf } from '../server/pades/verify/verify-pdf';
import { sha256 } from '../server/platform/sha256';
import { trustedRoots } from '../server/signing/authority';
import { expect, readSpecimen, snap, test } from './harness';
import { button, row, shown } from './locators';
import { acceptInvitation, openFromQueue, setParticulars, submitRequest } from './steps/cases';
import { register } from './steps/identity';
import { readAndSign, signAndSeal, witnessSigning } from './steps/signing';

test.use({ realRecognition: true });

test('a land sale goes from two registrations to a sealed deed, in four browsers', async ({
  server,
  openApp,
  openAs,
}) => {
  test.slow();
  const { seller, buyer } = SPECIMEN_PEOPLE;
  const office = await server.office();
  const [sellerApp, buyerApp] = [await openApp(), await openApp()];

  await test.step('the seller and the buyer register through the camera', async () => {
    await register(sellerApp, server, 'seller', seller.phone);
    await register(buyerApp, server, 'buyer', buyer.phone);
    await expect(shown(sellerApp, 'No requests yet')).toBeVisible();
  });

  await test.step('the seller submits the papers, and the buyer joins', async () => {
    const photos = [await readSpecimen('land-certificate'), await readSpecimen('contract')];
    await submitRequest(sellerApp, { office, parties: [buyer], photos });
    await buyerApp.reload();
    await acceptInvitation(buyerApp);
  });

  const clerkApp = await openAs(office.clerk);
  const id = await openFromQueue(clerkApp, seller.fullName);

  await test.step('the clerk recognizes, corrects, drafts, checks and forwards', async () => {
    await setParticulars(clerkApp, 'land_sale', {
      [seller.fullName]: 'seller',
      [buyer.fullName]: 'buyer',
    });
    await button(clerkApp, 'Run text recognition').click();
    const input = key => clerkApp.getByTestId(`field-${key}`).getByRole('textbox');
    await expect(input('priceVnd')).toHaveValue(/^5\.540\.000\.000/, { timeout: 120_000 });
    await expect(button(clerkApp, 'Run text recognition again')).toBeEnabled();
    await expect(input('land.serial')).toHaveValue('CĐ 341615');
    await input('priceVnd').fill('5,6 tỷ');
    await input('priceVnd').press('Enter');
    await expect(input('priceVnd')).toHaveValue(/^5\.600\.000\.000/);
    const unconfirmed = button(clerkApp, 'Confirm');
    for (let left = await unconfirmed.count(); left > 0; left--) {
      await unconfirmed.first().click();
      await expect(unconfirmed).toHaveCount(left - 1);
    }

    await button(clerkApp, 'Generate the draft').click();
    await expect(row(clerkApp, 'View the draft')).toBeVisible();
    await snap(clerkApp, 'workspace-next-steps');
    await row(clerkApp, 'Risk check').click();
    await button(clerkApp, 'Run the risk check').click();
    await expect(button(clerkApp, 'Check again')).toBeVisible();
    await button(clerkApp, 'Forward to the notary').click();
    await button(clerkApp, 'Freeze and forward').click();
    await expect(shown(clerkApp, 'Awaiting signatures').first()).toBeVisible();
  });

  await test.step('the parties sign before the notary, who signs last', async () => {
    const notaryApp = await openAs(office.notary);
    await row(notaryApp, seller.fullName).click();
    await button(notaryApp, /^(Open signing|Review and sign)$/).click();
    await witnessSigning(notaryApp, [seller.fullName, buyer.fullName]);
    await row(sellerApp, office.name).click();
    for (const app of [sellerApp, buyerApp]) {
      await button(app, 'Review and sign').click();
      await readAndSign(app, { firstPin: true });
    }
    await signAndSeal(notaryApp, { firstPin: true });
  });

  await test.step('the seller downloads a deed that verifies', async () => {
    await button(sellerApp, 'Open the document').click();
    await button(sellerApp, 'Share').click();
    const download = sellerApp.waitForEvent('download');
    await shown(sellerApp, 'Download the PDF').click();
    const deed = await readFile(await (await download).path());

    const view = await office.clerk.call(getCase, { params: { id } });
    expect(view).toMatchObject({
      status: 'notarized',
      registryNumber: expect.stringMatching(new RegExp(`^${office.unitCode}/\\d{4}/000001$`)),
      document: { final: true, sha256: sha256(deed) },
    });
    const { ctx } = server;
    const roots = await trustedRoots(ctx, ctx.db);
    const report = await verifyPdf(deed, { roots, now: ctx.clock.now() });
    expect(report.verdict).toBe('valid');
    expect(report.signatures.map(({ signer }) => signer)).toEqual([
      seller.fullName,
      buyer.fullName,
      office.notary.fullName,
      office.name,
    ]);
    const { items } = await office.manager.call(listSyncJobs, { query: {} });
    expect(items).toMatchObject([{ caseId: id, status: 'queued' }]);
  });
});
