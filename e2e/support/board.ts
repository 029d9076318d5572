import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { ApiClient, Member } from './api';
import { typeInto } from './typing';

export const truck = ({ vehicle = {}, ...rest }: Record<string, unknown> & { vehicle?: object } = {}) => ({
  category: 'transport',
  subcategory: 'trucks',
  title: 'Volvo FH 500 tractor unit',
  description: 'One owner.',
  price: 31500,
  phone: '+1 202 555 0142',
  vehicle: { make: 'Volvo', year: 2015, mileageKm: 640000, ...vehicle },
  ...rest,
});

export const flat = (title: string, attributes: object, rest: object = {}) => ({
  category: 'real-estate',
  subcategory: 'flats',
  title,
  price: 1400,
  phone: '+1 202 555 0143',
  attributes,
  ...rest,
});

export const approve = (client: ApiClient, { id, revision }: { id: string; revision: number }) =>
  client.backoffice(`/ads/${id}/approve`, { revision });

export async function publish(client: ApiClient, member: Member, ad: object) {
  const posted = await client.as(member, 'POST', '/ads', ad);
  await approve(client, posted);
  return posted;
}

export const ownAds = async (client: ApiClient, member: Member, group = 'current') =>
  (await client.as(member, 'GET', `/me/ads?group=${group}`)).items;

export async function photoFile(background: string, width = 800, height = 600) {
  const buffer = await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

export const button = (page: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const cards = (page: Page) => page.getByTestId('ad-card').filter({ visible: true });

export async function addPhotos(
  page: Page,
  files: Awaited<ReturnType<typeof photoFile>>[],
  name = 'Add photos',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

/** From the form's first step to the end of its second. */
export async function describeTruck(page: Page, year = '2015') {
  await page.getByRole('radio', { name: 'Trucks' }).click();
  await page.getByRole('radio', { name: 'Volvo' }).click();
  await typeInto(field(page, 'Model'), 'FH 500');
  await typeInto(field(page, 'Year'), year);
  await typeInto(field(page, 'Mileage'), '640,000');
}

/** From the photos to the end of the last step. */
export async function priceTruck(page: Page) {
  await button(page, 'Next: price').click();
  await typeInto(field(page, 'Price'), '31 500');
  await typeInto(field(page, 'Phone'), '087 123 4567');
}
