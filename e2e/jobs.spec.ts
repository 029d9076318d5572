import { expectAccessible } from './support/accessibility';
import { button, field, shown } from './support/board';
import { expect, test } from './support/fixtures';
import { enterBackOffice } from './support/office';
import { typeInto } from './support/typing';

const link = (page, name) => page.getByRole('link', { name });
const tab = (page, name) => page.getByRole('tab', { name });

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await typeInto(field(page, label), value);
}

test('11. the Résumés tab shows only once the employer toggle is on @acceptance', async ({
  page,
  client,
  member: _,
}) => {
  const resume = {
    position: 'Pastry chef',
    salaryWanted: 2900,
    experience: 'Six years in a hotel kitchen.',
    phone: '087 123 4567',
  };
  await client.as(await client.demo('members'), 'POST', '/resumes', resume);
  await page.goto('/more');
  await link(page, /^Jobs/).click();
  await expect(page.getByRole('searchbox', { name: 'Search vacancies' })).toBeVisible();
  await expect(tab(page, 'Résumés')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('switch', { name: /I am an employer/ }).click();
  await link(page, /^Jobs/).click();
  await tab(page, 'Résumés').click();
  await expect(link(page, 'Pastry chef')).toContainText('€2,900');
  await expectAccessible(page);
  await link(page, 'Pastry chef').click();
  await expect(shown(page, resume.experience)).toBeVisible();
  await expectAccessible(page);
});

test('a résumé keeps what was typed, and is then edited, hidden and deleted', async ({ page, member: _ }) => {
  await page.goto('/jobs');
  await button(page, 'Post a résumé').click();
  await expect(shown(page, /can read your résumé, with your name and phone/)).toBeVisible();
  await fill(page, {
    Position: 'Welder',
    'Monthly salary wanted': '3k',
    Experience: 'Eight years in a shipyard.',
  });
  await button(page, 'Save résumé').click();
  await expect(shown(page, /Write the number in full/)).toBeVisible();
  await expect(shown(page, 'Fill in this field')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(field(page, 'Experience')).toHaveValue('Eight years in a shipyard.');
  await fill(page, { 'Monthly salary wanted': '3,000', Phone: '087 123 4567' });
  await button(page, 'Save résumé').click();
  const card = page.getByRole('article', { name: 'Welder' });
  await expect(card).toContainText('Active');

  await button(card, 'Edit').click();
  await expect(field(page, 'Phone')).toHaveValue('087 123 4567');
  await fill(page, { 'Monthly salary wanted': '3200' });
  await button(page, 'Save résumé').click();
  await expect(card).toContainText('€3,200');
  await button(card, 'Hide').click();
  await expect(card).toContainText('Hidden');
  await button(card, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'You have no résumés yet')).toBeVisible();
});

test('a vacancy is posted, approved, found by a guest and closed', async ({
  page,
  client,
  member,
  browser,
  server,
}) => {
  await client.as(member, 'PATCH', '/me', { isEmployer: true });
  await page.goto('/jobs');
  await button(page, 'Post a vacancy').click();
  await fill(page, {
    'Job title': 'Lorry driver',
    Employer: 'Sample Haulage',
    'Monthly salary from': '2 800',
    'Monthly salary to': '3400',
    'About the job': 'Day routes around the city.',
    Phone: '087 123 4567',
  });
  await expectAccessible(page);
  await button(page, 'Send for review').click();
  const card = page.getByRole('article', { name: 'Lorry driver' });
  await expect(card).toContainText('Pending review');
  await expectAccessible(page);

  const other = await browser.newPage();
  await enterBackOffice(other, server);
  await link(other, 'Lorry driver').click();
  await button(other, 'Approve').click();
  await expect(other.getByRole('status')).toContainText('Approved');

  await other.goto('/jobs');
  await typeInto(other.getByRole('searchbox'), 'drivers');
  await button(other, 'Salary filter').click();
  await typeInto(field(other, 'Lowest salary a month'), '3,500');
  await button(other, 'Apply').click();
  await expect(shown(other, 'Nothing matches')).toBeVisible();
  await button(other, 'Remove From €3,500').click();
  await link(other, 'Lorry driver').click();
  await expect(shown(other, '€2,800–€3,400').last()).toBeVisible();
  await button(other, 'Contact employer').click();
  await expect(other.getByRole('dialog')).toContainText('087 123 4567');
  await other.close();

  await page.reload();
  await expect(card).toContainText('Active until');
  await button(card, 'Close').click();
  await button(page, 'Close vacancy').click();
  await expect(button(card, 'Post again')).toBeVisible();
});

test('the day’s limit of résumés says when to come back, and offers no Retry', async ({
  page,
  client,
  member,
}) => {
  await client.as(member, 'PATCH', '/me', { isEmployer: true });
  const resume = { position: 'Roofer', experience: 'Ten years.', phone: '087 123 4567' };
  const ids: string[] = [];
  while (ids.length <= 50) {
    const author = await client.demo('members');
    for (let own = 0; own < 5; own++) ids.push((await client.as(author, 'POST', '/resumes', resume)).id);
  }
  for (const id of ids.slice(0, 50)) await client.as(member, 'GET', `/resumes/${id}`);
  await page.goto(`/resumes/${ids[50]}`);
  await expect(shown(page, 'You can open 50 different résumés a day. Try again tomorrow.')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
});
