import { DAY, HOUR, MINUTE, later } from '@notary/core/time';
import { plantCase } from '../server/search/testing/plant-case';
import { caseAt, expect, snap, test } from './harness';

test('acceptance 8: with the authority unreachable, the job fails, counts its attempts and offers a retry', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'sealed');
  const page = await openAs(sale.office.manager, '/sync');
  const shows = text =>
    expect(page.getByTestId('sync-job')).toContainText(text, { timeout: 25_000 });
  await shows('Queued');

  await page.getByText('Is unreachable').click();
  await expect.poll(() => server.authority.behaviour).toBe('unreachable');
  await server.background.runDue();
  await shows('Failed');
  await shows('1 attempt');
  await shows('The authority could not be reached. Next try at');
  await snap(page, 'sync-failed');

  await page.getByText('Accepts').click();
  await expect.poll(() => server.authority.behaviour).toBe('accept');
  await page.getByRole('button', { name: 'Retry now' }).click();
  await shows('Queued');
  await server.background.runDue();
  await shows('Accepted');
  await shows('2 attempts');
});

test('acceptance 11: ten cases notarized in 30 days show a total of 10 and their mean turnaround', async ({
  server,
  openAs,
}) => {
  const office = await server.office();
  const second = await server.person({
    role: 'notary',
    officeId: office.id,
    unit: 'Tổ 2',
    fullName: 'HỒ THỊ MAI',
  });
  const notarize = (daysAgo, took, assignedNotary) => {
    const notarizedAt = later(server.clock.now(), -daysAgo * DAY);
    const status = daysAgo % 2 ? 'archived' : 'notarized';
    const details = { status, notarizedAt, createdAt: later(notarizedAt, -took), assignedNotary };
    return server.ctx.db.transaction(tx => plantCase(server.ctx, tx, office, details));
  };
  // They took 5, 10 and so on to 50 hours: 27.5 hours in the mean.
  for (const [index, daysAgo] of [8, 9, 9, 12, 15, 15, 15, 20, 24, 28].entries()) {
    await notarize(daysAgo, (index + 1) * 5 * HOUR, index < 3 ? second.id : office.notary.id);
  }
  await notarize(45, 10 * MINUTE, second.id);

  const page = await openAs(office.manager);
  const figure = name => expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  await page.getByText('7 days').click();
  await figure('Notarized: 0');
  await figure('Mean turnaround: –');
  await page.getByText('30 days').click();
  await figure('Notarized: 10');
  await figure('Mean turnaround: 1 d 3 h 30 min');
  await snap(page, 'statistics');
  await page.getByText('New cases by status').scrollIntoViewIfNeeded();
  await snap(page, 'statistics-lower');

  await page.getByRole('combobox', { name: 'Figures of' }).selectOption({ label: 'Unit: Tổ 2' });
  await figure('Notarized: 3');
  await figure('Mean turnaround: 10 h');
  await page.getByText('12 months').click();
  await figure('Notarized: 4');
});

test('an invitation shows in the inbox, and a tap opens its case and marks it read', async ({
  server,
  openAs,
}) => {
  const sale = await caseAt(server, 'opened');
  const page = await openAs(sale.parties[1]);
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(page.getByText('New', { exact: true }).first()).toBeVisible();
  await snap(page, 'inbox');
  await page.getByText('You are invited to a case').click();
  await expect(page).toHaveURL(new RegExp(`/cases/${sale.id}$`));
  await page.goBack();
  await expect(page.getByText('You are invited to a case')).toBeVisible();
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
});
