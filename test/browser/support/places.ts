import type { Page } from '@playwright/test';

import type { Place } from '@/core/places';

import { stored } from './fixtures';

export const COVERAGE_MESSAGE = 'Forecasts are available for US locations only.';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const searchField = (page: Page) =>
  page.getByRole('textbox', { name: 'Search for a place' });

export const nameField = (page: Page) => page.getByRole('textbox', { name: 'Name' });

/** The title of a tab that shows the place. */
export const switcher = (page: Page, name: string) => button(page, `${name}. Switch location`);

export async function choosePlace(page: Page, text: string, result: string) {
  await searchField(page).fill(text);
  await button(page, result).click();
}

export async function storedNames(page: Page) {
  const places: Place[] = await stored(page, 'places');
  return places.map(({ name }) => name);
}
