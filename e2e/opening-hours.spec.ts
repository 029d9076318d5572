import { expect, test } from './support/fixtures';

// The phone is eight hours ahead of the city.
test.use({ settings: { LOG_LEVEL: 'warn' }, timezoneId: 'Asia/Singapore' });

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

for (const [name, open, close, cityTime, badge] of [
  ['Monday 18:00–02:00 is open on Tuesday at 01:00', '18:00', '02:00', `${TUESDAY}T01:00Z`, 'Open'],
  ['Monday 18:00–02:00 is closed on Monday at 01:00', '18:00', '02:00', `${MONDAY}T01:00Z`, 'Closed'],
  [
    '09:00–17:00 is open at 10:00 in the city, 18:00 on the phone',
    '09:00',
    '17:00',
    `${MONDAY}T10:00Z`,
    'Open',
  ],
]) {
  test(name, async ({ page, client }) => {
    const place = {
      id: 'bar',
      name: 'Bar',
      address: '1 Quay',
      lat: 53,
      lon: -6,
      hours: [{ weekday: 1, open, close }],
    };
    await client.backoffice('/feed', { version: 1, organisations: [place] });
    await page.clock.setFixedTime(new Date(cityTime));
    await page.goto('/organisations/bar');
    await expect(page.getByText(/^(Open|Closed)$/)).toHaveText(badge);
  });
}
