import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/testing/local-server';
import { expect, holdUpToCamera, readSpecimen } from '../harness';
import { button } from '../locators';

/** Reading a card with the real models, on a busy machine. */
const READING = { timeout: 90_000 };

/** From the Welcome screen, with the code that the server texted. */
export async function signInByCode(page: Page, server: TestServer, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await button(page, 'Send code').click();
  const field = page.getByLabel('One-time code');
  await field.waitFor();
  await field.fill(server.sms.inbox(phone)[0].code);
}

export async function giveConsent(page: Page) {
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await button(page, 'Continue').click();
}

/** Waits for the camera of this title, and takes a photo of the picture. */
export async function photograph(page: Page, title: string, picture: Buffer) {
  await page.getByRole('dialog').getByText(title, { exact: true }).waitFor();
  await holdUpToCamera(page, picture);
  await button(page, 'Take photo').click();
}

export async function takeSelfie(page: Page, who: 'seller' | 'buyer' = 'seller') {
  await photograph(page, 'Selfie', await readSpecimen(`${who}-selfie`));
}

export async function photographCard(page: Page, who: 'seller' | 'buyer') {
  await photograph(page, 'Front of the ID card', await readSpecimen(`${who}-id-front`));
  await photograph(page, 'Back of the ID card', await readSpecimen(`${who}-id-back`));
}

export async function confirmDetails(page: Page) {
  await button(page, 'Confirm and verify').click(READING);
}

/** From the Welcome screen to Citizen Home. It needs `realRecognition`. */
export async function register(
  page: Page,
  server: TestServer,
  who: 'seller' | 'buyer',
  phone: string,
) {
  await signInByCode(page, server, phone);
  await giveConsent(page);
  await photographCard(page, who);
  await takeSelfie(page, who);
  await confirmDetails(page);
  await expect(page.getByText('Identity verified')).toBeVisible();
  await button(page, 'Continue').click();
}
