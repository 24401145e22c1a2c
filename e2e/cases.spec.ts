import { getCase } from '@notary/core/contract/case-view';
import { acceptInvitation, listCases, openCase, submitCase } from '@notary/core/contract/cases';
import { DAY } from '@notary/core/time';
import { blankPhoto, caseAt, expect, readSpecimen, snap, test } from './harness';
import { button, row, shown } from './locators';
import * as steps from './steps/cases';
import { giveConsent, takeSelfie } from './steps/identity';

test('acceptance 3: a contract request with 3 pages is Submitted for the citizen and in the queue', async ({
  server,
  openAs,
}) => {
  const office = await server.office({ name: 'Văn phòng công chứng Đống Đa' });
  await server.office({ name: 'Văn phòng công chứng Tây Hồ' });
  const seller = await server.person({ fullName: 'ĐẶNG VĂN ĐỨC' });
  const buyer = await server.person({ fullName: 'VŨ THỊ HOÀ' });
  const photos = [
    await readSpecimen('land-certificate'),
    await readSpecimen('contract'),
    await blankPhoto(),
  ];

  const citizen = await openAs(seller);
  await expect(shown(citizen, 'No requests yet')).toBeVisible();
  await snap(citizen, 'home-empty');
  await steps.fillRequest(citizen, { office, parties: [buyer], photos });
  await snap(citizen, 'new-request');
  await button(citizen, 'Submit').click();
  await expect(row(citizen, office.name)).toContainText('Submitted');
  await snap(citizen, 'home');
  await row(citizen, office.name).click();
  await expect(shown(citizen, '3 pages')).toBeVisible();
  await snap(citizen, 'case-submitted');

  const clerk = await openAs(office.clerk);
  await expect(row(clerk, seller.fullName)).toContainText('Submitted');

  await steps.acceptInvitation(await openAs(buyer));
  await expect(shown(citizen, buyer.fullName)).toBeVisible();
  await steps.openFromQueue(clerk, seller.fullName);
  await expect(shown(citizen, 'In review')).toBeVisible();
});

test('a returned case is mended and submitted again, then refused with a reason', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'opened', {
    pages: [await blankPhoto(), await readSpecimen('contract')],
  });
  const [seller] = sale.parties;
  const before = (await seller.call(getCase, sale)).pages;
  const clerk = await openAs(sale.office.clerk, `/cases/${sale.id}`);
  await button(clerk, 'Return to citizen').click();
  await clerk.getByRole('textbox').fill('The first page is blank');
  await button(clerk, 'Send back').click();
  await expect(shown(clerk, `Waiting for ${seller.fullName} to submit`)).toBeVisible();

  const citizen = await openAs(seller, `/cases/${sale.id}`);
  await expect(shown(citizen, 'The first page is blank')).toBeVisible();
  await snap(citizen, 'case-returned');
  await button(citizen, 'Edit request').click();
  await snap(citizen, 'edit-request');
  await button(citizen, 'Page 1').click();
  await button(citizen, 'Move later').click();
  await expect(button(citizen, 'Move earlier')).toBeEnabled();
  await snap(citizen, 'page-sheet');
  await button(citizen, 'Remove page').click();
  await button(citizen, 'Yes, remove this page').click();
  await expect(shown(citizen, '1 page')).toBeVisible();
  await steps.photographPages(citizen, [await readSpecimen('land-certificate')]);
  await button(citizen, 'Submit again').click();
  await expect(shown(citizen, 'Waiting for the clerk')).toBeVisible();
  const after = (await seller.call(getCase, sale)).pages;
  expect(after.map(page => page.id)).toEqual([
    before[1].id,
    expect.not.stringMatching(before[0].id),
  ]);

  await expect(shown(clerk, 'Waiting for the clerk')).toBeVisible();
  await button(clerk, 'Refuse request').click();
  await clerk.getByRole('textbox').fill('The land is in dispute');
  await button(clerk, 'Refuse and end the case').click();
  await expect(shown(citizen, 'The land is in dispute')).toBeVisible();
});

test('a request made offline is sent once the connection returns', async ({ server, openAs }) => {
  const [office, person] = [await server.office(), await server.person()];
  const page = await openAs(person);
  await steps.fillRequest(page, { type: 'Declaration', office, photos: [await blankPhoto()] });
  await page.context().setOffline(true);
  await button(page, 'Submit').click();
  await expect(button(page, 'New request')).toBeVisible();
  await snap(page, 'home-offline');
  expect((await person.call(listCases, { query: {} })).items).toEqual([]);
  await page.context().setOffline(false);
  await expect(row(page, office.name)).toContainText('Submitted');
  expect((await person.call(listCases, { query: {} })).items).toHaveLength(1);
});

test('a party who joins days later is verified by a selfie, which the notary can see', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'draft');
  const [seller, buyer] = sale.parties;
  await seller.call(submitCase, sale);
  await sale.office.clerk.call(openCase, sale);
  server.clock.advance(2 * DAY);

  const party = await openAs(buyer);
  await row(party, 'invites you').click();
  await snap(party, 'invitation');
  await button(party, 'Accept').click();
  await button(party, 'Verify my identity').click();
  await giveConsent(party);
  await takeSelfie(party, 'buyer');
  await expect(shown(party, 'Waiting for the clerk')).toBeVisible();

  const notary = await openAs(sale.office.notary, `/cases/${sale.id}`);
  await button(notary, 'Compare photos').click();
  await expect(notary.getByRole('img', { name: 'Selfie' }).first()).toBeVisible();
  await snap(notary, 'faces');
});

test('staff filter the queue, search the archive, and a manager adds and deactivates a clerk', async ({
  server,
  openAs,
}) => {
  const { office, parties, id } = await caseAt(server, 'sealed');
  await caseAt(server, 'submitted', {
    office,
    transaction: 'declaration',
    parties: [await server.person({ fullName: 'MAI THỊ MUỘN' })],
  });
  server.clock.advance(15 * DAY);

  const clerk = await openAs(office.clerk);
  await expect(row(clerk, 'MAI THỊ MUỘN')).toContainText('Overdue');
  await snap(clerk, 'queue');
  await clerk.getByLabel('Name, ID number, asset or number').first().fill('dang van duc');
  await expect(row(clerk, 'MAI THỊ MUỘN')).toBeHidden();
  await row(clerk, parties[0].fullName).click();
  await snap(clerk, 'case-notarized');
  await clerk.getByRole('tab', { name: 'Progress' }).click();
  await expect(shown(clerk, 'Forwarded to the notary')).toBeVisible();
  await snap(clerk, 'case-progress');

  const manager = await openAs(office.manager, '/archive');
  const search = manager.getByLabel('Number, name, ID, asset or words').first();
  await search.fill('mai thi muon');
  await expect(shown(manager, 'Nothing matches')).toBeVisible();
  await search.fill('vu thi hoa');
  await expect(row(manager, office.unitCode)).toBeVisible();
  await snap(manager, 'archive');
  await row(manager, office.unitCode).click();
  const { document } = await office.clerk.call(getCase, { params: { id } });
  await expect(manager).toHaveURL(new RegExp(`/documents/${document.id}`));

  const newcomer = await server.person({ fullName: 'BÙI THỊ MỚI' });
  await manager.goto(`${server.publicUrl}/app/staff`);
  await button(manager, 'Add staff').click();
  await manager.getByRole('textbox', { name: 'ID number' }).fill(newcomer.idNumber);
  await manager.getByRole('textbox', { name: 'Phone number' }).fill(newcomer.phone);
  await snap(manager, 'staff-add');
  await button(manager, 'Add').click();
  await expect(row(manager, newcomer.fullName)).toBeVisible();
  await snap(manager, 'staff');
  await row(manager, newcomer.fullName).click();
  await button(manager, 'Deactivate').click();
  await button(manager, 'Deactivate').click();
  await expect(row(manager, newcomer.fullName)).toBeHidden();
});

test('a notary names the transaction and verifies a party at the counter, and the manager reassigns', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'draft');
  const {
    office,
    parties: [seller, buyer],
  } = sale;
  await seller.call(submitCase, sale);
  server.clock.advance(2 * DAY);
  await buyer.call(acceptInvitation, sale);

  const notary = await openAs(office.notary);
  await steps.openFromQueue(notary, seller.fullName);
  await steps.setParticulars(notary, 'land_sale', {
    [seller.fullName]: 'Seller',
    [buyer.fullName]: 'Buyer',
  });
  await button(notary, 'Verify at the counter').click();
  await notary.getByRole('checkbox').click();
  await snap(notary, 'counter');
  await button(notary, 'Confirm').click();
  await expect(shown(notary, /At the counter, by TRẦN CÔNG CHÍNH/)).toBeVisible();
  await snap(notary, 'particulars');

  const manager = await openAs(office.manager, '/staff');
  await row(manager, office.notary.fullName).click();
  await button(manager, 'See and reassign their cases').click();
  await row(manager, seller.fullName).click();
  await button(manager, 'Reassign').click();
  await manager.getByRole('combobox', { name: 'Clerk' }).selectOption(office.clerk.id);
  await snap(manager, 'reassign');
  await button(manager, 'Save').click();
  await expect(manager.getByRole('dialog')).toBeHidden();
  expect(await office.clerk.call(getCase, sale)).toMatchObject({
    transaction: 'land_sale',
    assignedClerk: office.clerk.id,
    parties: [{ capacity: 'seller' }, { capacity: 'buyer', verification: 'verified' }],
  });
});
