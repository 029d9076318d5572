import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-in';
import { typeInto } from './support/typing';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const review = (client, author, targetId, rating) =>
  client.as(author, 'PUT', '/reviews', {
    targetType: 'organisation',
    targetId,
    rating,
    text: 'I went last week.',
  });

test('2. a guest signs in to review, and the average includes it @acceptance', async ({ page, client }) => {
  await review(client, await client.demo('members'), 'sample-stone-oven', 5);
  await page.goto('/organisations/sample-stone-oven');
  await button(page, 'Write review').click();
  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
  await signUp(page);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await typeInto(page.getByRole('textbox', { name: 'Your review' }), 'Thin crust and quick service.');
  await button(page, 'Submit review').click();
  await expect(page).toHaveURL('/organisations/sample-stone-oven');
  await expect(page.getByRole('img', { name: 'Rated 4.5 out of 5, 2 reviews' })).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Thin crust and quick service.');
});

test('3. editing a review to 2 stars leaves one review and updates the average @acceptance', async ({
  page,
  client,
  member,
}) => {
  await review(client, member, 'sample-canal-bakery', 4);
  await page.goto('/directory');
  await page.getByRole('link', { name: /Canal Bakery.*Rated 4.0/ }).click();
  await button(page, 'Edit review').click();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue('I went last week.');
  await page.getByRole('radio', { name: '2 stars' }).click();
  await button(page, 'Submit review').click();
  await expect(page).toHaveURL('/organisations/sample-canal-bakery');
  await expect(page.getByRole('img', { name: 'Rated 2.0 out of 5, 1 review' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(page.getByRole('link', { name: /Canal Bakery.*Rated 2.0/ })).toBeVisible();
});

test('a refused, failed or abandoned review keeps what was typed', async ({ page, client, member }) => {
  const text = page.getByRole('textbox', { name: 'Your review' });
  await page.goto('/events/sample-harbour-jazz');
  await button(page, 'Write review').click();
  await typeInto(text, 'Loud');
  await button(page, 'Submit review').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose from 1 to 5 stars',
    'Enter at least 10 characters',
  ]);

  await page.getByRole('radio', { name: '3 stars' }).click();
  await typeInto(text, 'Loud, but good');
  await client.demo('faults', { mode: 'offline', path: '/api/v1/reviews' });
  await button(page, 'Submit review').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await client.demo('faults', { mode: 'none' });

  await button(page, 'Back').click();
  await button(page, 'Write review').click();
  await expect(text).toHaveValue('Loud, but good');
  await button(page, 'Submit review').click();
  await expect(button(page, 'Edit review')).toBeVisible();
  expect((await client.as(member, 'GET', '/me/reviews')).items).toMatchObject([
    { rating: 3, targetType: 'event' },
  ]);
});

test('My reviews lists a review until its author deletes it', async ({ page, client, member }) => {
  await review(client, member, 'sample-noodle-yard', 5);
  await page.goto('/my-reviews');
  await expect(page.getByRole('link', { name: /Noodle Yard/ })).toBeVisible();
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'You have no reviews yet')).toBeVisible();
});

test('a guest signs in to comment, and the count follows posting and deleting', async ({ page }) => {
  const box = page.getByRole('textbox', { name: 'Add a comment' });
  await page.goto('/news/sample-story-1');
  await page.getByRole('tab', { name: 'Comments (0)' }).click();
  await button(page, 'Sign in to comment').click();
  await signUp(page);
  await button(page, 'Post comment').click();
  await expect(page.getByRole('alert')).toHaveText('Fill in this field');
  await typeInto(box, '<b>At last</b>');
  await button(page, 'Post comment').click();
  await expect(page.getByRole('listitem')).toContainText('<b>At last</b>');
  await expect(box).toHaveValue('');
  await expect(page.getByRole('tab', { name: 'Comments (1)' })).toBeVisible();
  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('tab', { name: 'Comments (0)' })).toBeVisible();
});

test('reporting a comment and blocking its author takes it off the screen', async ({
  page,
  client,
  member,
}) => {
  const author = await client.demo('members');
  await client.as(author, 'POST', '/comments', {
    targetType: 'report',
    targetId: 'sample-report-1',
    text: 'Buy pills',
  });
  await page.goto('/photo-reports/sample-report-1');
  await page.getByRole('button', { name: /Report or block/ }).click();
  await page.getByRole('radio', { name: /Spam/ }).click();
  await page.getByRole('switch', { name: /Block this member/ }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Buy pills')).toBeHidden();
  expect((await client.as(member, 'GET', '/me/blocks')).items).toMatchObject([{ id: author.id }]);
});
