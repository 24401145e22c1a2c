import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS = 'button, input, select, textarea, [role=tab], [role=radio], [role=checkbox]';

/** Serious axe findings and small targets, once nothing is loading. */
export async function faultsOf(page: Page, within?: string): Promise<string[]> {
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  // Putting axe into the page takes longer than running it, so that is done once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'void 0' : undefined;
  // The quicker mode, which cannot enter the PDF's frame.
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  const serious = seriousIn(await (within ? axe.include(within) : axe).analyze());
  const small = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(control => `under 44 px: ${control.ariaLabel ?? control.textContent}`),
    );
  return [...serious, ...small];
}

export async function faultsOfPdf(page: Page): Promise<string[]> {
  await expect(page.frameLocator('iframe:visible').locator('body')).toContainText('Độc lập');
  const results = await new AxeBuilder({ page }).include('iframe').analyze();
  const inFrame = results.passes.flatMap(({ nodes }) => nodes).filter(({ target }) => target[1]);
  expect(inFrame, 'axe has entered the frame').not.toEqual([]);
  return seriousIn(results);
}

function seriousIn({ violations }): string[] {
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
