import { plantCase } from '../server/search/testing/plant-case';
import { caseAt, expect, snap, test } from './harness';
import { button } from './locators';
import { enterPin, signAndSeal } from './steps/signing';

test('acceptance 5: a party of an earlier sale raises a high warning, and forwarding waits for its justification', async ({
  server,
  openAs,
}) => {
  const earlier = await caseAt(server, 'sealed');
  const { office, fields } = earlier;
  const parties = [earlier.parties[1], await server.person({ fullName: 'LÊ VĂN HÙNG' })];
  const resale = await caseAt(server, 'drafted', { office, parties, fields });
  const page = await openAs(office.clerk, `/cases/${resale.id}/risk`);

  await expect(page.getByText('Not checked yet')).toBeVisible();
  await snap(page, 'risk-unchecked');
  await button(page, 'Run the risk check').click();
  await expect(page.getByText('High', { exact: true })).toBeVisible();
  await expect(page.getByText('VŨ THỊ HOÀ is the earlier buyer, reselling.')).toBeVisible();
  await expect(button(page, 'Forward to the notary')).toBeDisabled();
  await snap(page, 'risk-warnings');

  await button(page, 'Justify').click();
  await button(page, 'Save the justification').click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Justification' }).fill('The title is now in her name.');
  await snap(page, 'risk-justify');
  await button(page, 'Save the justification').click();
  await expect(button(page, 'Forward to the notary')).toBeEnabled();

  await button(page, 'Check again').click();
  await expect(page.getByText('Nothing left to justify')).toBeVisible();
  await expect(page.getByText('The title is now in her name.')).toBeVisible();
  await snap(page, 'risk-justified');
  await button(page, 'Open that case').first().click();
  await expect(page).toHaveURL(new RegExp(`/cases/${earlier.id}$`));
});

test("the manager's block shows in a clerk's check until it is released", async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'drafted');
  const manager = await openAs(sale.office.manager, '/blocked-list');
  await expect(manager.getByText('The list is empty')).toBeVisible();
  await button(manager, 'Add an entry').click();
  await manager.getByRole('textbox', { name: 'Assets' }).fill('nhà ông Đức');
  await manager.getByRole('textbox', { name: 'Issuer' }).fill('Tòa án nhân dân Mẫu');
  await manager.getByRole('textbox', { name: 'Reference number' }).fill('12/QĐ-BPKCTT');
  await button(manager, 'Add to the list').click();
  await expect(manager.getByText('Enter one asset at a time')).toBeVisible();
  await snap(manager, 'blocked-new');
  await manager
    .getByRole('textbox', { name: 'Assets' })
    .fill(sale.fields['land.serial'].toLowerCase());
  await button(manager, 'Add to the list').click();
  await expect(manager.getByText('In force', { exact: true })).toBeVisible();
  await snap(manager, 'blocked-list');

  const clerk = await openAs(sale.office.clerk, `/cases/${sale.id}/risk`);
  await button(clerk, 'Run the risk check').click();
  await expect(clerk.getByText('Officially blocked')).toBeVisible();
  await expect(button(clerk, 'Forward to the notary')).toBeDisabled();
  await snap(clerk, 'risk-blocked');

  await manager.getByText('In force', { exact: true }).click();
  await button(manager, 'Release').click();
  await manager.getByRole('textbox', { name: 'Decision or reason' }).fill('15/QĐ-HBPKCTT');
  await button(manager, 'Release').last().click();
  await expect(manager.getByText('Released by')).toBeVisible();
  await snap(manager, 'blocked-entry');

  await button(clerk, 'Check again').click();
  await expect(clerk.getByText('No warnings')).toBeVisible();
  await expect(clerk.getByText('What was searched')).toBeVisible();
  await expect(clerk.getByText(sale.fields['land.serial'])).toBeVisible();
  await snap(clerk, 'risk-clear');

  await clerk.context().setOffline(true);
  await expect(clerk.getByText('Needs connection').first()).toBeVisible();
  await expect(button(clerk, 'Check again')).toBeDisabled();
});

test('the notary answers a warning that appears before sealing, and the signatures stand', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'signed');
  const { office, fields, parties } = sale;
  const page = await openAs(office.notary, `/cases/${sale.id}/signing`);
  await expect(button(page, 'Sign and seal')).toBeEnabled();
  const mortgage = { transaction: 'mortgage', fields, people: parties.slice(0, 1) };
  const elsewhere = await server.office({ name: 'Văn phòng công chứng Khác' });
  await server.ctx.db.transaction(tx => plantCase(server.ctx, tx, elsewhere, mortgage));

  await button(page, 'Sign and seal').click();
  await enterPin(page);
  await expect(page.getByText('this asset was mortgaged')).toBeVisible();
  await snap(page, 'risk-at-sealing');
  await button(page, 'Justify').click();
  await page.getByRole('textbox', { name: 'Justification' }).fill('The release is on the title.');
  await button(page, 'Save the justification').click();
  await signAndSeal(page);
});
