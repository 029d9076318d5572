import { phoneOf, switchPhonesOff } from './phone';
import { api, commentsOf, decide, listOf, newMember, PLACE, RESUME, SOFA, VACANCY } from './server';

let member, a;
beforeEach(async () => {
  member = await newMember();
  a = await phoneOf(member);
});
afterEach(switchPhonesOff);

const ownAds = () => listOf(member, '/me/ads');
const liveAd = async () => decide(await api(member, 'POST', '/ads', SOFA), 'approve');

async function filled(opening, fields) {
  const form = await opening;
  await form.type(fields);
  return form;
}

async function closedDraft() {
  await (await filled(a.adForm(), SOFA)).close();
  return (await ownAds())[0];
}

const postFromAnotherPhone = async ({ id }) => (await (await phoneOf(member)).adForm({ edit: id })).submit();

describe('an ad', () => {
  test('that another phone has posted outlives the leftover of its draft', async () => {
    const draft = await closedDraft();
    await filled(a.adForm({ edit: draft.id }), { description: 'Continued' });
    const drafts = await a.myAds('drafts');
    await postFromAnotherPhone(draft);
    await drafts.remove(drafts.rows[0]);
    expect(a.toasts.at(-1)).toMatch('The ad stays');
    await expect(drafts.remove({ ad: draft })).rejects.toMatchObject({ code: 'stale-revision' });
    expect(await ownAds()).toMatchObject([{ status: 'pending' }]);
    expect((await a.myAds('drafts')).rows).toEqual([]);
  });

  test('that another phone has posted is not overwritten by rewriting its draft', async () => {
    const draft = await closedDraft();
    const form = await filled(a.adForm({ edit: draft.id }), { title: 'Oak table' });
    await postFromAnotherPhone(draft);
    await form.submit();
    expect(form.state().refusal).toMatch('has been posted');
    expect((await a.myAds('drafts')).rows).toEqual([]);
    expect((await a.myAds('current')).rows).toMatchObject([{ ad: { title: SOFA.title }, hasUnsent: true }]);
  });

  test.each([
    ['loses a reply', 'This ad was posted'],
    ['breaks down', 'may have been posted'],
  ])('posted while the network %s is not called a draft', async (network, toast) => {
    const form = await filled(a.adForm(), { ...SOFA, price: '1 200', phone: '+353871234567' });
    a.network = network;
    await form.submit();
    await form.close();
    expect(a.toasts).toEqual([expect.stringMatching(toast)]);
    a.network = 'fine';
    await a.restart();
    expect((await a.myAds('drafts')).rows).toEqual([]);
    expect(a.kept('drafts').get()).toEqual([]);
    expect(await ownAds()).toMatchObject([{ status: 'pending' }]);
  });

  test('lists an abandoned price when it restores it, keeps nothing else, and can discard it', async () => {
    const { id, revision } = await liveAd();
    await (await filled(a.adForm({ edit: id }), { price: '9' })).close();
    expect(a.kept('drafts').get()).toMatchObject([
      { ad: { revision }, values: { price: '9', title: '', phone: '' } },
    ]);
    const form = await a.adForm({ edit: id });
    expect(form.state().restored).toEqual([{ name: 'price', from: '1200', to: '9' }]);
    await form.discard();
    await (await filled(a.adForm({ edit: id }), { description: 'As new' })).submit();
    expect(await ownAds()).toMatchObject([{ price: 1200, edit: { description: 'As new' } }]);
  });

  test('deleted elsewhere leaves its edit as a draft that Drafts holds', async () => {
    const { id } = await liveAd();
    const form = await filled(a.adForm({ edit: id }), { description: 'As new' });
    await api(member, 'DELETE', `/ads/${id}`);
    await form.submit();
    expect(form.state().refusal).toMatch('was deleted');
    expect(await ownAds()).toEqual([]);
    expect((await a.myAds('drafts')).rows).toMatchObject([
      { draft: { values: { ...SOFA, description: 'As new' } } },
    ]);
  });

  test('that is live unlocks after a photo that cannot be read, and speaks of no draft', async () => {
    const form = await a.adForm({ edit: (await liveAd()).id });
    await a.do(() => form.state().photoWork.add('library'));
    await form.submit();
    expect(form.state()).toMatchObject({
      isSending: false,
      step: 'photos',
      refusal: expect.stringMatching('aren’t saved'),
    });
    await form.close();
    expect(a.toasts).toEqual(['Your changes are kept on this device until you save them.']);
  });

  test('closed normally is in the account and opens offline, and a bare category is no draft', async () => {
    await (await filled(a.adForm(), { category: 'goods', subcategory: 'kids' })).close();
    const draft = await closedDraft();
    expect([a.toasts.length, (await ownAds()).length, draft.title]).toEqual([1, 1, SOFA.title]);
    a.network = 'offline';
    await a.restart();
    expect((await a.myAds('drafts')).rows).toHaveLength(1);
    expect((await a.adForm({ edit: draft.id })).state().fields).toMatchObject(SOFA);
  });

  test('closed after its first line still remembers the kind of seller', async () => {
    await api(member, 'POST', '/ads', { ...SOFA, attributes: { sellerType: 'business' } });
    await (await filled(a.adForm(), { title: 'Oak table' })).close();
    const [{ id }] = await listOf(member, '/me/ads?group=drafts');
    expect((await a.adForm({ edit: id })).state().fields['attributes.sellerType']).toBe('business');
  });

  test('marked sold again after a lost reply is sold, which no renewal passes over', async () => {
    const ad = await liveAd();
    const { markSold, renew } = await a.myAds('current');
    a.network = 'loses a reply';
    await expect(markSold({ ad })).rejects.toMatchObject({ code: 'unreachable' });
    await markSold({ ad });
    await renew(ad);
    expect(a.toasts).toEqual(['Marked as sold']);
  });

  test('is "Sent for review" only while it waits', async () => {
    const [approved, deleted] = [
      await api(member, 'POST', '/ads', SOFA),
      await api(member, 'POST', '/ads', SOFA),
    ];
    const sentId = async ({ id }) => (await a.myAds('current', { sent: id })).sentId;
    expect(await sentId(approved)).toBe(approved.id);
    await decide(approved, 'approve');
    await api(member, 'DELETE', `/ads/${deleted.id}`);
    expect([await sentId(approved), await sentId(deleted)]).toEqual([undefined, undefined]);
  });

  test('whose whole form release 0.1.0 stored opens with only the differences as changes', async () => {
    const { id } = await liveAd();
    const drafts = [
      { key: 'old', ad: { id, status: 'active' }, step: 3, values: { ...SOFA, price: '9' }, photos: [] },
    ];
    a.kill();
    const stored = JSON.parse(a.storage.get('persist:kept'));
    a.storage.set('persist:kept', JSON.stringify({ ...stored, member: JSON.stringify({ drafts }) }));
    await a.start();
    expect((await a.adForm({ edit: id })).state().restored).toEqual([
      { name: 'price', from: '1200', to: '9' },
    ]);
  });
});

const postJob = async (path, body) => {
  await api(member, 'PATCH', '/me', { isEmployer: true });
  return api(member, 'POST', path, body);
};

test('a vacancy that the server refuses to close is listed as it now is', async () => {
  const { id } = await postJob('/vacancies', VACANCY);
  const { useOwnPosts, usePostMoves } = a.app;
  a.goTo({ tab: 'vacancy' });
  const screen = await a.show(() => ({ ...useOwnPosts(), ...usePostMoves('vacancy', id) }));
  const listed = () => screen.current.query.currentData.pages[0].items;
  expect(listed()).toMatchObject([{ id }]);
  await api(member, 'DELETE', `/vacancies/${id}`);
  await expect(a.do(() => screen.current.move('close'))).rejects.toMatchObject({ status: 404 });
  expect(listed()).toEqual([]);
});

describe.each([
  [
    'an ad',
    '/me/ads',
    () => api(member, 'POST', '/ads', SOFA),
    (phone, { id }) => phone.adForm({ edit: id }),
    'price',
    'description',
  ],
  [
    'a résumé',
    '/me/resumes',
    () => postJob('/resumes', RESUME),
    (phone, { id }) => phone.jobForm('resume', id),
    'salaryWanted',
    'experience',
  ],
  [
    'a vacancy',
    '/me/vacancies',
    () => postJob('/vacancies', VACANCY),
    (phone, { id }) => phone.jobForm('vacancy', id),
    'salaryTo',
    'description',
  ],
  [
    'a review',
    '/me/reviews',
    () => api(member, 'PUT', '/reviews', { ...PLACE, rating: 4, text: 'A pleasant place.' }),
    (phone) => phone.reviewForm(PLACE),
    'rating',
    'text',
  ],
])('an edit of %s', (_, path, make, open, number, text) => {
  test('is refused when another phone has saved first, shows that change, and then keeps both', async () => {
    const post = await make();
    const form = await filled(open(a, post), { [text]: 'From the first phone' });
    await (await filled(open(await phoneOf(member), post), { [number]: '2' })).submit();
    await form.submit();
    expect(form.state()).toMatchObject({
      elsewhere: [{ name: number, to: '2' }],
      refusal: expect.stringMatching('changed elsewhere'),
    });
    expect(await listOf(member, path)).toMatchObject([{ [text]: post[text] }]);
    await form.submit();
    expect(await listOf(member, path)).toMatchObject([{ [number]: 2, [text]: 'From the first phone' }]);
  });

  test('that was abandoned comes back marked, over a fresh read, and can be discarded', async () => {
    const post = await make();
    await (await filled(open(a, post), { [text]: 'Second thoughts' })).close();
    await (await filled(open(await phoneOf(member), post), { [number]: '2' })).submit();
    const form = await open(await a.restart(), post);
    expect(form.state()).toMatchObject({
      fields: { [number]: '2' },
      restored: [{ name: text, from: post[text], to: 'Second thoughts' }],
    });
    await form.discard();
    expect((await open(a, post)).state()).toMatchObject({ fields: { [text]: post[text] }, restored: [] });
  });
});

describe.each([
  ['an ad', (phone) => phone.adForm(), SOFA, (who) => listOf(who, '/me/ads')],
  ['a résumé', (phone) => phone.jobForm('resume'), RESUME, (who) => listOf(who, '/me/resumes')],
  ['a vacancy', (phone) => phone.jobForm('vacancy'), VACANCY, (who) => listOf(who, '/me/vacancies')],
  ['a comment', (phone) => phone.commentForm(), { text: 'At last' }, commentsOf],
])('%s', (_, open, fields, postsOf) => {
  let form;
  beforeEach(async () => {
    await api(member, 'PATCH', '/me', { isEmployer: true });
    form = await filled(open(a), fields);
  });

  test('is posted once after a lost reply and a double press', async () => {
    a.network = 'loses a reply';
    await form.submit();
    expect(form.state()).toMatchObject({
      isSending: false,
      refusal: expect.stringMatching('can’t be reached'),
    });
    await Promise.all([form.submit(), form.submit()]);
    expect(await postsOf(member)).toHaveLength(1);
    expect([a.kept('drafts').get(), a.kept('form-drafts').get()]).toEqual([[], {}]);
  });

  test('goes on when its author signs in again', async () => {
    await a.endSignIn();
    a.atPrompt = member;
    await form.submit();
    expect([a.prompts, (await postsOf(member)).length]).toEqual([1, 1]);
  });

  test('is neither sent nor kept for another member who signs in at the prompt', async () => {
    await a.endSignIn();
    a.atPrompt = await newMember();
    await api(a.atPrompt, 'PATCH', '/me', { isEmployer: true });
    await form.submit();
    expect((await api(a, 'GET', '/me')).id).toBe(a.atPrompt.id);
    expect([await postsOf(member), await postsOf(a.atPrompt)]).toEqual([[], []]);
    expect(a.storage.get('persist:kept')).not.toMatch(/sofa|Welder|Driver|At last/);
  });
});

describe('an account', () => {
  test('deleted elsewhere leaves nothing to the guest or the next member', async () => {
    await filled(a.jobForm('resume'), RESUME);
    await a.do(() => a.kept('recent-searches').set(['crutches']));
    await api(member, 'DELETE', '/me');
    await (await a.restart()).myAds('current');
    expect([a.token, a.kept('recent-searches').get(), a.kept('form-drafts').get()]).toEqual([null, [], {}]);
    await a.signIn(await newMember());
    expect((await a.jobForm('resume')).state().fields).toMatchObject({ position: '', phone: '' });
  });

  test('whose sign-in ended finds its unsent work again, whatever the guest did', async () => {
    await filled(a.jobForm('resume'), RESUME);
    await a.endSignIn();
    await a.form.submit();
    a.kept('recent-searches').set(['of the guest']);
    await a.signIn(member);
    expect((await a.jobForm('resume')).state().fields).toEqual(RESUME);
    expect(a.kept('recent-searches').get()).toEqual([]);
  });

  test.each(['loses a reply', 'breaks down'])(
    'deleted while the network %s is signed out of',
    async (network) => {
      a.network = network;
      await a.do(a.app.deleteAccount).catch(() => ((a.network = 'fine'), a.do(a.app.deleteAccount)));
      expect([a.token, a.prompts]).toEqual([null, 0]);
    },
  );

  test('is not taken for deleted because its sign-in ended, nor is the next member’s deleted', async () => {
    await a.endSignIn();
    a.atPrompt = await newMember();
    await expect(a.do(a.app.deleteAccount)).rejects.toBeDefined();
    expect([(await api(a, 'GET', '/me')).id, (await api(member, 'GET', '/me')).id]).toEqual([
      a.atPrompt.id,
      member.id,
    ]);
  });

  test('signed out of offline has its token revoked later, even after a restart', async () => {
    const { token } = a;
    a.network = 'offline';
    await a.signOut();
    expect([a.token, (await api({ token }, 'GET', '/me')).id]).toEqual([null, member.id]);
    a.network = 'fine';
    await a.restart();
    await expect(api({ token }, 'GET', '/me')).rejects.toThrow('401');
    expect([...a.keychain.values()]).not.toContain(token);
  });
});

test.each([
  ['offline', [false, true], true],
  ['offline', [false, true, false], true],
  ['loses a reply', [false], false],
])('while the network is %s, a switch set to %j ends as the server has it', async (network, taps, stored) => {
  const screen = await a.show(a.app.useNoticeChoices);
  a.network = network;
  await a.do(() =>
    taps.forEach((isOn) => screen.current.choose(screen.current.query.currentData, 'expiry', isOn)),
  );
  expect([
    screen.current.query.currentData.expiry,
    (await api(member, 'GET', '/me/notice-settings')).expiry,
  ]).toEqual([stored, stored]);
});
