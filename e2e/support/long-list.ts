import type { Page } from '@playwright/test';
import type { ApiClient } from './api';

export const seedLongList = (client: ApiClient) =>
  client.demo('ads', {
    ads: Array.from({ length: 1000 }, (_, index) => ({
      category: 'goods',
      subcategory: 'other',
      title: index === 0 ? 'Crate at the very end' : `Crate number ${index}`,
      price: 5,
      phone: '+1 202 555 0145',
    })),
  });

/** Scrolls to the last of those ads, and returns the most rows that were mounted on the way. */
export async function scrollThrough(page: Page) {
  await page.goto('/classifieds?q=crate');
  const rows = page.getByTestId('ad-card');
  await rows.first().hover();
  let most = 0;
  while ((await page.getByText('Crate at the very end').count()) === 0) {
    await page.mouse.wheel(0, 1500);
    most = Math.max(most, await rows.count());
  }
  return most;
}
