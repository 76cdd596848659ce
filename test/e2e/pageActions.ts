import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function signIn(page: Page, userName: string) {
  await page.goto('/');
  await pressButton(page, /^Reactor-2/);
  await page.getByRole('radio', { name: userName }).click();
  await page.getByLabel('Password', { exact: true }).fill(`${userName}123`);
  await pressButton(page, 'Sign in');
  await page.getByText('Live', { exact: true }).waitFor();
}
