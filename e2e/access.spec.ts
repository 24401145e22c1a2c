import { readdir } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { getCase } from '@notary/core/contract/case-view';
import { addBlockedEntry } from '@notary/core/contract/risk-blocks';
import type { Page } from '@playwright/test';
import { codeOf } from '../server/integrity/testing/deeds';
import { caseAt, expect, test } from './harness';

/** Routes that only lead elsewhere, or that need a device which the account does not know. */
const NOT_SCREENS = /_layout|^index|start|unlock/;
const PUBLIC = /^(sign-in|verify|check|profile|deletion-receipt|\+not-found)/;
const MANAGERS = /^(statistics|sync|staff|office-queue|blocked-list)/;
const CITIZENS = /^(requests|new-request|register|my-data|inbox|pin|devices|documents)|\/edit$/;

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
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await expect(page.getByRole('heading').first()).toBeVisible();
  expect(page.url()).toContain(path);
}

async function faultsOf(page: Page): Promise<string[]> {
  // The PDF's frame has no origin, so no script can be put into it.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const small = await page
    .locator('button, input, select, textarea, [role=tab], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(control => `under 44 px: ${control.ariaLabel ?? control.textContent}`),
    );
  return [...serious, ...small];
}

test('every screen passes axe, and has labelled targets of 44 px', async ({
  server,
  openApp,
  openAs,
}) => {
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
  const visitors: [RegExp, () => Promise<Page>][] = [
    [PUBLIC, () => openApp('/sign-in', vietnamese)],
    [MANAGERS, () => openAs(office.manager, undefined, dark)],
    [CITIZENS, () => openAs(parties[0], undefined, dark)],
    [/./, () => openAs(office.notary, undefined, vietnamese)],
  ];
  const all = await routes();
  const faults: string[] = [];
  for (const visitor of visitors) {
    const page = await visitor[1]();
    await page.getByRole('heading').first().waitFor();
    for (const route of all.filter(one => visitors.find(([own]) => own.test(one)) === visitor)) {
      await visit(page, pathOf(route));
      faults.push(...(await faultsOf(page)).map(fault => `${route}: ${fault}`));
    }
    await page.close();
  }
  expect(faults).toEqual([]);
});
