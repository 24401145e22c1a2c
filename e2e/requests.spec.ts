import { getCase } from '@notary/core/contract/case-view';
import { caseAt, expect, readSpecimen, snap, test } from './harness';
import { button, row, shown } from './locators';

test('a draft takes pages from the library, has one retaken, is submitted, then cancelled', async ({
  server,
  openAs,
}) => {
  const office = await server.office();
  const citizen = await server.person();
  const page = await openAs(citizen);
  await button(page, 'New request').click();
  await row(page, 'Choose an office').click();
  await row(page, office.name).click();

  await button(page, 'Add pages').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const mimeType = 'image/jpeg';
  await (
    await chooser
  ).setFiles([
    { name: 'one.jpg', mimeType, buffer: await readSpecimen('land-certificate') },
    { name: 'broken.jpg', mimeType, buffer: Buffer.from('not a picture') },
    { name: 'two.jpg', mimeType, buffer: await readSpecimen('seller-id-front') },
  ]);
  await expect(shown(page, '2 photos')).toBeVisible();
  await snap(page, 'library');
  await button(page, 'Done').click();
  await button(page, 'Save as draft').click();
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await row(page, 'Draft').click();
  await button(page, 'Edit request').click();
  await snap(page, 'draft');

  const params = { id: page.url().split('/').at(-2) };
  const hashes = async () => (await citizen.call(getCase, { params })).pages.map(one => one.sha256);
  const [first, second] = await hashes();
  await button(page, 'Page 2').click();
  await snap(page, 'page-sheet');
  await button(page, 'Retake').click();
  await button(page, 'Use a specimen photo').click();
  await button(page, 'Contract').click();
  await expect.poll(hashes).toEqual([first, expect.not.stringMatching(second)]);
  await expect(button(page, 'Take photo')).toBeHidden();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await button(page, 'Submit').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
  await button(page, 'Cancel request').click();
  await page.getByLabel('Reason').fill('Không còn nhu cầu');
  await snap(page, 'cancel');
  await button(page, 'Cancel for good').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Không còn nhu cầu')).toBeVisible();
  await button(page, 'Close').click();
  await expect(row(page, 'Cancelled')).toBeVisible();
});

test('a party asks for a correction, which leads back to its original', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'sealed');
  const page = await openAs(sale.parties[0], `/cases/${sale.id}`);
  await button(page, 'Request a correction').click();
  await page.getByLabel('Reason').fill('Sai diện tích');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Draft')).toBeVisible();
  await snap(page, 'correction');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
  await button(page, 'Open the original').click();
  await expect(page).toHaveURL(new RegExp(sale.id));
});

test('after the demo switches account, nothing of the last one is on screen', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'witnessed');
  const [seller, buyer] = sale.parties;
  await caseAt(server, 'draft', { office: sale.office, parties: [buyer, await server.person()] });
  const page = await openAs(buyer);
  await expect(row(page, 'Draft')).toBeVisible();
  await row(page, 'Awaiting signatures').click();
  await button(page, `Continue as ${seller.fullName}`).click();
  await expect(page).toHaveURL(/signing$/);
  await button(page, 'Close').click();
  await expect(row(page, 'Awaiting signatures')).toBeVisible();
  await expect(row(page, 'Draft')).toBeHidden();

  await sale.advance('signed');
  await row(page, 'Awaiting signatures').click();
  await button(page, `Continue as ${sale.office.notary.fullName}`).click();
  await expect(button(page, 'Sign and seal')).toBeEnabled();
  await button(page, 'Close').click();
  await expect(page.getByRole('tab', { name: 'Queue', selected: true })).toBeVisible();
});
