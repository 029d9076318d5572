import { fireEvent, screen } from '@testing-library/react-native';

import { sessionEnded, sessionStarted } from '@/lib/session/slice';
import { store } from '@/lib/store';

import { appRoutes } from '../../../e2e/support/routes';
import { APP, openApp, PATIENCE } from './open-app';

const { member, addresses } = JSON.parse(process.env.DEMO_CONTENT);
const signIn = () => store.dispatch(sessionStarted({ token: member.token, startedAt: 0 }));

const CRASH = /^Something went wrong|doesn’t exist/;

describe.each([
  ['member', signIn, [CRASH, /Couldn’t load|no longer here/]],
  ['guest', () => store.dispatch(sessionEnded('signed-out')), [CRASH]],
])('for a %s', (_, become, failures) => {
  beforeAll(() => void become());

  test.each(appRoutes(APP))('%s renders with the server’s data', async (route) => {
    const address = addresses[route] ?? route;
    expect(address).not.toContain('[');
    await openApp(address);
    expect(
      failures.flatMap((text) => screen.queryAllByText(text)).map((node) => node.props.children),
    ).toEqual([]);
  });
});

test('a truck is posted through the four steps', async () => {
  const press = async (text) => fireEvent.press(await screen.findByText(text, {}, PATIENCE));
  const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
  signIn();
  await openApp('/post');
  await press('Trucks');
  await press('Scania');
  type('Year', '1940');
  type('Mileage', '0');
  await press('Next: photos');
  await screen.findByText(/^Enter a year from 1950/, {}, PATIENCE);
  type('Year', '2015');
  await press('Next: photos');
  await press('Next: price');
  type('Price', '31,500');
  await press('Post ad');
  expect(await screen.findByText('Sent for review', {}, PATIENCE)).toBeTruthy();
  expect((await screen.findAllByText('Scania, 2015', {}, PATIENCE)).length).toBeGreaterThan(0);
});
