import type { Locator, Page } from '@playwright/test';

/** A control ignores presses for 500 ms after it appears. */
const PRESS_GUARD_MS = 700;

async function pressControl(control: Locator) {
  await control.waitFor();
  await control.page().waitForTimeout(PRESS_GUARD_MS);
  await control.click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await pressControl(page.getByRole('button', { name, exact: true }));
}

export async function signIn(page: Page, userName: string) {
  await page.goto('/');
  await pressButton(page, /^Reactor-2/);
  await pressControl(page.getByRole('radio', { name: userName }));
  await page.getByLabel('Password', { exact: true }).fill(`${userName}123`);
  await pressButton(page, 'Sign in');
  await page.getByText('Live', { exact: true }).waitFor();
}
