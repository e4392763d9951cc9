/** What a user does and sees, by roles and labels. Screens behind the open one do not count. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { Tto } from './server';

type Name = string | RegExp;
type Scope = Page | Locator;

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const link = (scope: Scope, name: Name) => scope.getByRole('link', { name });
export const field = (scope: Scope, name: Name) =>
  scope.getByRole('textbox', { name, exact: true });
export const heading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });
export const text = (scope: Scope, words: Name) => scope.getByText(words).filter({ visible: true });
export const dialog = (page: Page) => page.getByRole('dialog').last();
export const tab = (page: Page, name: string) => link(page.getByRole('navigation'), name);

export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export async function signInByEmail(page: Page, tto: Tto, email: string) {
  await field(page, 'Email').fill(email);
  const code = await tto.codeFor(email, () => button(page, 'Continue with email').click());
  await field(page, 'Six-digit code').fill(code);
  await button(page, 'Sign in').click();
}

export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function choosePlace(page: Page, label: string, typed: string, result: Name) {
  await button(page, new RegExp(`^${label}: `)).click();
  await field(page, 'Search places').fill(typed);
  await dialog(page).getByRole('button', { name: result }).first().click();
}

export async function chooseFile(
  page: Page,
  label: string,
  name: string,
  content: Buffer | string,
  mimeType = 'text/csv',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** The app's files are kept, and the page will load without a network. */
export async function installed(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** The address that a tap opens in another app. The request is answered here and goes nowhere. */
export async function handOff(page: Page, tap: Locator) {
  await page.context().route(/^https:/, (route) => route.fulfill({ body: '' }));
  const [request] = await Promise.all([
    page.context().waitForEvent('request', (one) => one.url().startsWith('https:')),
    tap.click(),
  ]);
  return request.url();
}
