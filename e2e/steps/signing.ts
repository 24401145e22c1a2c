import { DEMO_PIN } from '@notary/core/contract/demo';
import { expect, type Page } from '@playwright/test';
import { snap } from '../harness';
import { button, shown } from '../locators';

export async function enterPin(page: Page, pin = DEMO_PIN) {
  for (const digit of pin) await button(page, digit).click();
}

/** From the notary's Signing screen, and back to it. */
export async function witnessSigning(page: Page, names: string[], { photo = true } = {}) {
  await button(page, 'Witness signing').click();
  await button(page, 'Start signing').click();
  await expect(shown(page, 'Tick the box to continue.')).toHaveCount(2);
  for (const name of [...names, 'compared the original', 'close relative']) {
    await page.getByRole('checkbox', { name }).click();
  }
  if (photo) {
    await button(page, 'Take the photo').click();
    await button(page, 'Use a specimen photo').click();
    await expect(button(page, 'Retake the photo')).toBeVisible();
  }
  await snap(page, 'witness');
  await button(page, 'Start signing').click();
  await expect(page).toHaveURL(/\/signing$/);
}

export async function readToTheEnd(page: Page) {
  await button(page, 'Go to last page').click();
  await expect(button(page, 'Sign')).toBeEnabled();
}

/** On a party's Signing screen. Someone who has no PIN yet enters it twice. */
export async function readAndSign(page: Page, { firstPin = false, pin = DEMO_PIN } = {}) {
  await readToTheEnd(page);
  await button(page, 'Sign').click();
  await enterPin(page, pin);
  if (firstPin) await enterPin(page, pin);
  await expect(page.getByText('You have signed', { exact: true })).toBeVisible();
}

/** On the notary's Signing screen. */
export async function signAndSeal(page: Page, { firstPin = false, pin = DEMO_PIN } = {}) {
  await button(page, 'Sign and seal').click();
  await enterPin(page, pin);
  if (firstPin) await enterPin(page, pin);
  await expect(page.getByText('Signed and sealed')).toBeVisible();
}
