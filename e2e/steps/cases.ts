import type { Page } from '@playwright/test';
import { expect, holdUpToCamera } from '../harness';
import { button, row, shown } from '../locators';

export async function addParty(page: Page, { idNumber, phone }) {
  await button(page, 'Add a party').click();
  await page.getByRole('textbox', { name: 'ID number' }).fill(idNumber);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await button(page, 'Add').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function photographPages(page: Page, photos: Buffer[]) {
  await button(page, 'Add pages').click();
  for (const photo of photos) {
    await holdUpToCamera(page, photo);
    const before = await page
      .getByRole('button', { name: /^Page \d+$/, includeHidden: true })
      .count();
    await button(page, 'Take photo').click();
    await expect(page.getByRole('button', { name: /^Page \d+$/, includeHidden: true })).toHaveCount(
      before + 1,
    );
  }
  await button(page, /^Done/).click();
}

/** From Home, fills in New Request without sending it. */
export async function fillRequest(page: Page, { type = 'Contract', office, parties = [], photos }) {
  await button(page, 'New request').click();
  await page.getByRole('combobox', { name: 'Type' }).selectOption({ label: type });
  await row(page, 'Choose an office').click();
  await page.getByLabel('Search by name or address').first().fill(office.name);
  await row(page, office.name).first().click();
  for (const party of parties) await addParty(page, party);
  await photographPages(page, photos);
}

/** From Home and back to it. */
export async function submitRequest(page: Page, request) {
  await fillRequest(page, request);
  await button(page, 'Submit').click();
  await expect(row(page, 'Submitted').first()).toBeVisible();
}

/** From Home, ending on Case Detail. */
export async function acceptInvitation(page: Page) {
  await row(page, 'invites you').click();
  await button(page, 'Accept').click();
  await expect(shown(page, 'Parties')).toBeVisible();
}

/** From the Queue, ending on the Workspace. Returns the case's id. */
export async function openFromQueue(page: Page, creatorName: string) {
  await row(page, creatorName).first().click();
  await page.waitForURL('**/workspace');
  return page.url().split('/').at(-2);
}

/** On the Workspace. `capacities` maps each party's name to an option's value or label. */
export async function setParticulars(
  page: Page,
  transaction: string,
  capacities: Record<string, string>,
) {
  for (const [name, choice] of [
    ['Transaction', transaction],
    ...Object.entries(capacities).map(([party, capacity]) => [`Capacity of ${party}`, capacity]),
  ]) {
    const saved = page.waitForResponse('**/particulars');
    await page.getByRole('combobox', { name, exact: true }).selectOption(choice);
    expect((await saved).ok()).toBe(true);
  }
}
