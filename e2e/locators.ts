import type { Page } from '@playwright/test';

/** Screens under the top one stay in the page, hidden. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** A row of a list, by any part of its text. */
export const row = (page: Page, text: string) =>
  page.getByRole('button').filter({ hasText: text, visible: true });
