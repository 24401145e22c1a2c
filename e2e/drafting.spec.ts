import { readFile } from 'node:fs/promises';
import { generateDraft, getArrangement } from '@notary/core/contract/drafting';
import { editFields } from '@notary/core/contract/recognition';
import { vietnamYear } from '@notary/core/time';
import { caseAt, expect, snap, test } from './harness';
import { button } from './locators';

test('a clerk sees a bar with its article, and can forward only once it is gone', async ({
  server,
  openAs,
}) => {
  const fields = { 'land.address': 'Thôn Mẫu, tỉnh Yên Bái' };
  const sale = await caseAt(server, 'checked', { fields });
  const { office, params } = sale;
  const page = await openAs(office.clerk, `/cases/${sale.id}/forward`);
  await expect(button(page, 'Freeze and forward')).toBeDisabled();
  await expect(page.getByText(/The law bars this case/)).toBeVisible();

  await page.getByRole('button', { name: 'Legal checklist' }).click();
  await expect(page.getByTestId('rule-territory')).toContainText(/Lào Cai.*Barred.*article 44/);
  await snap(page, 'checklist-barred');
  await page.getByRole('tab', { name: 'Fee and deadline' }).click();
  await expect(page.getByText('At least 30 years')).toBeVisible();
  await page.getByRole('checkbox', { name: /Complex case/ }).click();
  await expect(page.getByRole('checkbox', { name: /Complex case/ })).toBeChecked();
  await snap(page, 'checklist-terms');

  const mended = [{ key: 'land.address', value: 'Thôn Mẫu, Hà Nội' }];
  await office.clerk.call(editFields, { params, body: { fields: mended } });
  await office.clerk.call(generateDraft, { params });
  await page.goto(`${server.publicUrl}/app/cases/${sale.id}/forward`);
  await expect(button(page, 'Freeze and forward')).toBeEnabled();
  await snap(page, 'forward');
  await page.getByRole('radio', { name: 'Elsewhere' }).click();
  await page.getByLabel('Address of signing').fill('Bệnh viện Mẫu');
  await button(page, 'Freeze and forward').click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await snap(page, 'forward-off-site');
  await page.getByLabel('Reason for signing elsewhere').fill('Đang điều trị nội trú');
  await button(page, 'Freeze and forward').click();
  await expect(page).toHaveURL(new RegExp(`/cases/${sale.id}$`));
  await expect(page.getByText('Awaiting signatures').first()).toBeVisible();

  await page.getByRole('button', { name: /Change.*notary/i }).click();
  await expect(page.getByLabel('Address of signing')).toHaveValue('Bệnh viện Mẫu');
  await page.getByRole('radio', { name: 'At the office' }).click();
  await button(page, 'Make the new version').click();
  await expect(page).toHaveURL(new RegExp(`/cases/${sale.id}$`));
  expect((await office.clerk.call(getArrangement, { params })).arrangement.offSite).toBeNull();
});

test("a manager reads and exports the year's books, and edits the holidays", async ({
  server,
  openAs,
}) => {
  const { office } = await caseAt(server, 'sealed');
  const year = vietnamYear(server.clock.now());
  const page = await openAs(office.manager, '/books');
  const line = page.getByRole('button', { name: new RegExp(`01/${year}/CCGDĐT`) });
  await expect(line).toBeVisible();
  await snap(page, 'books');

  for (const [format, signature] of [
    [/^PDF/, '%PDF'],
    [/^Spreadsheet/, 'PK'],
  ] as const) {
    await button(page, 'Export this book').click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: format }).click();
    const file = await readFile(await (await download).path(), 'latin1');
    expect(file.startsWith(signature)).toBe(true);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByRole('radio', { name: 'Copies' }).click();
  await expect(page.getByText(`Nothing in this book for ${year}`)).toBeVisible();
  await page.getByRole('radio', { name: 'Notarization' }).click();
  await line.click();
  await expect(page.getByText('1.600.000 đồng')).toBeVisible();
  await snap(page, 'book-line');

  await page.goto(`${server.publicUrl}/app/holidays`);
  await expect(page.getByText(/This is the statutory list/)).toBeVisible();
  await snap(page, 'holidays');
  await button(page, 'Add a day off').click();
  await page.getByLabel('Date', { exact: true }).fill(`${year}-01-20`);
  await page.getByLabel('Occasion').fill('Nghỉ theo thông báo');
  await button(page, 'Save').click();
  await expect(page.getByText('Nghỉ theo thông báo')).toBeVisible();
  await button(page, `Remove 20/01/${year}`).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Nghỉ theo thông báo')).toBeHidden();
});
