import { readFile } from 'node:fs/promises';
import { CONFIDENT } from '@notary/core/cases/facts';
import { getCase } from '@notary/core/contract/case-view';
import { editFields } from '@notary/core/contract/recognition';
import sharp from 'sharp';
import { caseAt, expect, readSpecimen, snap, test } from './harness';
import { button, shown } from './locators';

const cards = page => page.getByTestId(/^field-/);
const keysOf = locator =>
  locator.evaluateAll(all => all.map(card => card.dataset.testid.replace('field-', '')));

test.describe('with real recognition', () => {
  test.use({ realRecognition: true });

  test('acceptance 4: fields appear, and each one under 0.85 is highlighted and comes first', async ({
    server,
    openAs,
  }) => {
    const onItsSide = await sharp(await readSpecimen('land-certificate'))
      .rotate(90)
      .toBuffer();
    const contradicting = await readFile('e2e/photos/specimen-other-contract.jpg');
    const { id, params, office } = await caseAt(server, 'opened', {
      pages: [onItsSide, contradicting],
    });
    const page = await openAs(office.clerk, `/cases/${id}/workspace`);
    await button(page, 'Run text recognition').click();
    await expect(page.getByTestId('field-buyer.idNumber').getByRole('textbox')).toHaveValue(
      '000196244734',
      {
        timeout: 90_000,
      },
    );

    const { fields } = await office.clerk.call(getCase, { params });
    const doubtful = fields.filter(field => field.confidence < CONFIDENT).map(field => field.key);
    expect(doubtful.length).toBeGreaterThan(0);
    expect(doubtful.length).toBeLessThan(fields.length);
    const listed = await keysOf(cards(page));
    expect(listed.toSorted()).toEqual(fields.map(field => field.key).sort());
    const highlighted = await keysOf(cards(page).filter({ hasText: /Check · \d+%/ }));
    expect(highlighted.toSorted()).toEqual(doubtful.sort());
    expect(listed.slice(0, doubtful.length)).toEqual(highlighted);

    await expect(
      page
        .getByTestId('field-land.parcel')
        .getByRole('img', { name: /on the page/ })
        .first(),
    ).toBeVisible();
    await cards(page)
      .first()
      .evaluate(card => card.scrollIntoView({ block: 'center' }));
    await snap(page, 'workspace-fields');
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(page.getByRole('img', { name: 'Page 1', exact: true }).first()).toBeVisible();
    await snap(page, 'workspace-wide');
  });
});

test('a clerk confirms, corrects and adds fields from the keyboard', async ({ server, openAs }) => {
  const { id, params, office } = await caseAt(server, 'opened');
  const page = await openAs(office.clerk, `/cases/${id}/workspace`);
  const input = key => page.getByTestId(`field-${key}`).getByRole('textbox');
  const stored = async key =>
    (await office.clerk.call(getCase, { params })).fields.find(field => field.key === key)?.value;
  await snap(page, 'workspace-top');
  await button(page, 'Run text recognition').click();

  const address = await input('land.address').inputValue();
  await expect(shown(page, address), 'a long value is written out whole').toBeVisible();
  await input('land.address').press('Enter');
  await expect(input('land.areaM2')).toBeFocused();
  await input('land.areaM2').fill('rộng');
  await page.keyboard.press('Enter');
  await expect(input('land.areaM2')).toBeFocused();
  await input('land.areaM2').fill('86,5 m2');
  await page.keyboard.press('Enter');
  await expect(cards(page).filter({ hasText: 'Confirmed by LÊ THỊ THƯ' })).toHaveCount(2);
  expect(await stored('land.areaM2')).toBe('86.5');

  await page.getByRole('combobox', { name: 'Add a field' }).selectOption('owner.fullName');
  await input('owner.fullName').fill('Đặng Văn Đức');
  await input('owner.fullName').blur();
  await expect.poll(() => stored('owner.fullName')).toMatch(/^đặng văn đức$/i);

  await input('land.parcel').fill('13');
  await office.notary.call(editFields, {
    params,
    body: { fields: [{ key: 'land.parcel', value: '14' }] },
  });
  await input('land.parcel').press('Enter');
  await expect(page.getByTestId('field-land.parcel')).toContainText('changed this to “14”');
  await expect(input('land.parcel')).toHaveValue('13');
  expect(await stored('land.parcel')).toBe('14');
  await input('land.parcel').press('Enter');
  await expect.poll(() => stored('land.parcel')).toBe('13');

  await button(page, 'Return to citizen').click();
  const note = page.getByRole('dialog').getByRole('textbox');
  await note.fill('Thiếu trang 3');
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(page.getByRole('radio', { name: 'Page 1', includeHidden: true })).toBeAttached();
  await expect(note, 'turning a tablet keeps what is typed').toHaveValue('Thiếu trang 3');
});
