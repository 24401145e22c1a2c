import { getCase } from '@notary/core/contract/case-view';
import { listCases } from '@notary/core/contract/cases';
import { editFields } from '@notary/core/contract/recognition';
import { HOUR } from '@notary/core/time';
import type { Page } from '@playwright/test';
import { blankPhoto, caseAt, expect, snap, test } from './harness';
import { button, row, shown } from './locators';
import { fillRequest } from './steps/cases';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const pdfWords = (page: Page) => page.frameLocator('iframe:visible').locator('body');

/** A phone starts from its own bundle. So the app's files still load here, and the API does not. */
async function restartOffline(page: Page) {
  const api = (url: URL) => !url.pathname.startsWith('/app');
  await page.route(api, route => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('Offline. Showing what is saved').first()).toBeVisible();
  return () => page.unroute(api);
}

/** Every name and value that the browser keeps for the app, as one text. */
function browserStorage(page: Page) {
  return page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const readable = (_, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? new TextDecoder().decode(value)
        : value;
    const kept = [
      document.cookie,
      ...Object.entries(sessionStorage),
      ...Object.entries(localStorage),
    ];
    for (const [name, value] of Object.entries(localStorage)) {
      if (name.startsWith('vault.'))
        kept.push(Uint8Array.from(atob(value), byte => byte.charCodeAt(0)));
    }
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const entries = database.transaction(store).objectStore(store);
        kept.push(await Promise.all([done(entries.getAllKeys()), done(entries.getAll())]));
      }
    }
    return JSON.stringify(kept, readable);
  });
}

test('acceptance 9: offline, a cached document opens from the Archive and signing needs a connection', async ({
  server,
  openAs,
}) => {
  const sealed = await caseAt(server, 'sealed');
  const { office, parties } = sealed;
  const toSign = await caseAt(server, 'witnessed', { office, parties });
  const [citizen] = parties;
  const { registryNumber } = await citizen.call(getCase, { params: sealed.params });

  const page = await openAs(citizen, `/cases/${toSign.id}/signing`);
  await expect(shown(page, /^Page 1 of \d+$/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Needs connection').first()).toBeVisible();
  await expect(button(page, 'Sign')).toBeDisabled();
  await snap(page, 'offline-signing');

  await page.context().setOffline(false);
  await expect(shown(page, 'Needs connection')).toHaveCount(0);
  await button(page, /^(Close|Back)$/).click();
  await tab(page, 'Archive').click();
  await row(page, registryNumber).click();
  await expect(shown(page, /^Page 1 of \d+$/)).toBeVisible();
  await button(page, 'Close').click();

  await page.context().setOffline(true);
  await row(page, registryNumber).click();
  await expect(pdfWords(page)).toContainText(citizen.fullName);
  await snap(page, 'offline-document');
  await button(page, 'Close').click();

  await test.step('also after a cold start with an expired token', async () => {
    server.clock.advance(2 * HOUR);
    await restartOffline(page);
    await row(page, registryNumber).click();
    await expect(pdfWords(page)).toContainText(citizen.fullName);
    await button(page, 'Close').click();
  });

  await test.step('none of it is readable in the browser, and signing out erases it', async () => {
    const kept = await browserStorage(page);
    expect(kept).toMatch(/vault\.replies.*document\.[0-9a-f]{64}/s);
    for (const secret of [
      citizen.fullName,
      citizen.idNumber,
      citizen.phone,
      registryNumber,
      '%PDF',
      'accessToken',
    ]) {
      expect(kept).not.toContain(secret);
    }
    await tab(page, 'Profile').click();
    await button(page, 'Sign out').click();
    await page.waitForURL('**/sign-in');
    expect(await browserStorage(page)).not.toMatch(/vault|document\.|credentials/);
  });
});

test('a request made offline outlasts a restart and a lost reply, and arrives once', async ({
  server,
  openAs,
}) => {
  const office = await server.office();
  const citizen = await server.person();
  const page = await openAs(citizen);
  await expect.poll(() => server.logLines.some(line => line.includes('"/offices"'))).toBe(true);
  await expect(shown(page, 'No requests yet')).toBeVisible();

  await page.context().setOffline(true);
  await fillRequest(page, { office, photos: [await blankPhoto(), await blankPhoto()] });
  await button(page, 'Submit').click();
  await expect(page.getByTestId('unsent')).toContainText('0 of 4 sent');
  await snap(page, 'offline-unsent');

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Some work is not sent yet');
  await snap(page, 'offline-sign-out');
  await button(page, 'Cancel').click();
  await tab(page, 'Requests').click();

  server.clock.advance(2 * HOUR);
  await page.route('**/cases/*/pages', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const reconnect = await restartOffline(page);
  await expect(page.getByTestId('unsent')).toContainText('Not sent yet');
  await reconnect();

  await expect(row(page, 'Submitted')).toBeVisible();
  await expect(page.getByTestId('unsent')).toHaveCount(0);
  const { items } = await citizen.call(listCases, { query: {} });
  expect(items).toHaveLength(1);
  expect((await citizen.call(getCase, { params: { id: items[0].id } })).pages).toHaveLength(2);
});

test('a queued edit that has gone stale is shown to its author, and overwrites nothing', async ({
  server,
  openAs,
}) => {
  const { office, params } = await caseAt(server, 'completed');
  const page = await openAs(office.clerk, `/cases/${params.id}/workspace`);
  const price = page.getByTestId('field-priceVnd').getByRole('textbox');
  await expect(price).toBeVisible();

  await page.context().setOffline(true);
  await price.fill('1500000000');
  await price.blur();
  await expect(page.getByTestId('unsent')).toContainText('Not sent yet');
  await office.notary.call(editFields, {
    params,
    body: { fields: [{ key: 'priceVnd', value: '1700000000' }] },
  });
  await page.context().setOffline(false);

  await expect(page.getByTestId('unsent')).toContainText('Someone else has just changed this');
  await expect(page.getByTestId('unsent')).toContainText('You entered: 1500000000');
  await page.getByTestId('unsent').scrollIntoViewIfNeeded();
  await snap(page, 'offline-stale');
  const { fields } = await office.clerk.call(getCase, { params });
  expect(fields.find(({ key }) => key === 'priceVnd').value).toBe('1700000000');
});
