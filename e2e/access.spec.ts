import { readdir } from 'node:fs/promises';
import { getCase } from '@notary/core/contract/case-view';
import { addBlockedEntry } from '@notary/core/contract/risk-blocks';
import type { Page } from '@playwright/test';
import { codeOf } from '../server/integrity/testing/deeds';
import { faultsOf, faultsOfPdf } from './access-faults';
import { caseAt, expect, test } from './harness';
import { button } from './locators';
import { signInByCode } from './steps/identity';

const NOT_SCREENS = /_layout|^index/;
const LOCKED = /^(start|unlock)/;
const PUBLIC = /^(sign-in|verify|check|profile|deletion-receipt|\+not-found)/;
const MANAGERS = /^(statistics|sync|staff|holidays|office-queue|blocked-list)/;
const CITIZENS = /^(requests|new-request|register|my-data|inbox|pin|devices|documents)|\/edit$/;

/** For each route, the buttons that open each of its sheets, in the language of its visitor. */
const SHEETS: Record<string, (string | RegExp)[][]> = {
  verify: [['Quét mã QR']],
  'check/[code]': [['Chia sẻ']],
  unlock: [['Take a selfie'], [/^Verify at the counter/], [/^This is not my account/]],
  'new-request': [['Choose an office'], ['Add a party'], ['Add pages', 'Use a specimen photo']],
  'cases/[id]/edit': [['Page 1'], [/^Change /]],
  'documents/[id]': [['Share']],
  pin: [['Change PIN'], [/^Reset PIN/]],
  staff: [['Add staff'], [/open cases?$/]],
  'blocked-list/[id]': [['Release']],
  holidays: [['Add a day off']],
  books: [['Xuất sổ này'], [/CCGDĐT/]],
  'cases/[id]': [['Trả lại để bổ sung']],
  'cases/[id]/signing': [['Từ chối ký']],
};

async function routes(): Promise<string[]> {
  const files = await readdir(new URL('../mobile/src/app', import.meta.url), { recursive: true });
  return files
    .filter(file => file.endsWith('.tsx') && !NOT_SCREENS.test(file))
    .map(file => file.replace(/^\(tabs\)\/|(\/index)?\.tsx$/g, ''));
}

/** Moves as the browser's own buttons do, which spares loading the app again. */
async function visit(page: Page, path: string) {
  await page.evaluate(address => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
  await page.waitForTimeout(300);
  await expect(page.getByRole('heading').first()).toBeVisible();
  expect(page.url()).toContain(path);
}

async function faultsOfSheet(page: Page, buttons: (string | RegExp)[]): Promise<string[]> {
  for (const name of buttons) await button(page, name).first().click();
  const modals = page.locator('[aria-modal]');
  await expect(modals).toHaveCount(buttons.length);
  const faults = await faultsOf(page, '[aria-modal]');
  for (let left = buttons.length; left > 0; left--) {
    await button(page, /^(Close|Đóng)$/)
      .last()
      .click();
    await expect(modals).toHaveCount(left - 1);
  }
  return faults.map(fault => `${buttons.join(', ')}: ${fault}`);
}

test('every screen, each kind of sheet and the PDF pass axe, with labelled targets of 44 px', async ({
  server,
  openApp,
  openAs,
}) => {
  test.slow();
  const sealed = await caseAt(server, 'sealed');
  const { office, parties } = sealed;
  const [draft, drafted, forwarded] = [
    await caseAt(server, 'draft', { office, parties }),
    await caseAt(server, 'drafted', { office, parties }),
    await caseAt(server, 'forwarded', { office, parties }),
  ];
  const { document } = await office.clerk.call(getCase, { params: sealed.params });
  const block = await office.manager.call(addBlockedEntry, {
    body: {
      kind: 'block',
      issuer: 'Cơ quan mẫu',
      reference: '01/QĐ',
      issuedOn: '2026-06-01',
      assetIds: ['AA 00000099'],
    },
  });
  const ids: [RegExp, string][] = [
    [/^documents/, document.id],
    [/^blocked-list/, block.id],
    [/^check/, await codeOf(sealed)],
    [/edit$/, draft.id],
    [/signing$|witness$/, forwarded.id],
    [/^cases/, drafted.id],
  ];
  const pathOf = (route: string) =>
    route.replace(/\[\w+\]/, () => ids.find(([pattern]) => pattern.test(route))[1]);

  const viewport = { width: 360, height: 740 };
  const dark = { viewport, colorScheme: 'dark' } as const;
  const vietnamese = { viewport, locale: 'vi-VN' };
  const onUnknownDevice = async () => {
    const page = await openApp('/sign-in', { viewport });
    await signInByCode(page, server, parties[1].phone);
    await page.waitForURL('**/start');
    return page;
  };
  const visitors: [RegExp, () => Promise<Page>][] = [
    [PUBLIC, () => openApp('/sign-in', vietnamese)],
    [LOCKED, onUnknownDevice],
    [MANAGERS, () => openAs(office.manager, undefined, dark)],
    [CITIZENS, () => openAs(parties[0], undefined, dark)],
    [/./, () => openAs(office.notary, undefined, vietnamese)],
  ];
  const all = await routes();
  expect(all).toEqual(expect.arrayContaining(Object.keys(SHEETS)));
  const faults: string[] = [];
  for (const visitor of visitors) {
    const page = await visitor[1]();
    await page.getByRole('heading').first().waitFor();
    for (const route of all.filter(one => visitors.find(([own]) => own.test(one)) === visitor)) {
      await visit(page, pathOf(route));
      const found = await faultsOf(page);
      if (route === 'documents/[id]') found.push(...(await faultsOfPdf(page)));
      for (const buttons of SHEETS[route] ?? [])
        found.push(...(await faultsOfSheet(page, buttons)));
      faults.push(...found.map(fault => `${route}: ${fault}`));
    }
    await page.close();
  }
  expect(faults).toEqual([]);
});
