// Two members share two phones, on a network that loses replies. Everything that they type is unique, so each
// value on the server or on a screen tells who typed it.
import fc from 'fast-check';

import { phoneOf, switchPhonesOff } from './phone';
import { api, commentsOf, decide, listOf, newMember, PLACE, RESUME, SOFA, VACANCY } from './server';
import { buyTicket } from './ticket-move';

const SEED = Number(process.env.WALK_SEED ?? 13);
const STEPS = Number(process.env.WALK_STEPS ?? 250);
/** A walk goes on while it has yet to meet one of the hard cases. */
const MOST_STEPS = 2 * STEPS;

/**
 * A post's `name` is typed once and tells it from every other. Its other two fields change. A member has one review
 * of the place, so it goes by their id.
 */
const KINDS = {
  ad: { blank: SOFA, name: 'title', fields: ['description', 'price'] },
  resume: { blank: RESUME, name: 'position', fields: ['experience', 'salaryWanted'] },
  vacancy: { blank: VACANCY, name: 'title', fields: ['description', 'salaryFrom'] },
  review: { fields: ['text', 'rating'] },
  comment: { blank: {}, name: 'text', fields: [] },
};
const RACED = ['ad', 'resume', 'vacancy', 'review'];
const nameOf = (kind, fields, member) => (kind === 'review' ? member.id : fields[KINDS[kind].name]);
const nameIn = (form, fields = form.state().fields) => nameOf(form.kind, fields, form.member);

const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: MOST_STEPS * 14 });
const pick = (options) => options[dice.pop() % options.length];
const weighted = (weights) =>
  pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

/** A number, which in a review's text has a word after it to make it long enough. */
const VALUE = /\b7\d{5}\b(?: noodles)?/g;
/** Who typed each value, and on which phone. */
const origins = new Map();
const everStored = new Set();
const everPosted = new Set();
/** Values that must be on their phone until they have reached the server. */
let owed = [];
const met = new Set();
/** The next moves, each with its phone, where they are not left to chance. */
let planned = [];
let members, phones;

const memberOn = (phone) =>
  phone.token && members.find(({ id }) => id === phone.app.store.getState().kept.ownerId);
const forgive = (isForgiven) => (owed = owed.filter((debt) => !isForgiven(debt)));

function freshValue(phone, ending = '') {
  const value = `${700_000 + origins.size}${ending}`;
  origins.set(value, { phone, member: memberOn(phone), seenOn: new Set([phone]) });
  return value;
}

async function readServer() {
  const read = async (member) => {
    const [ads, drafts, resume, vacancy, review, comment] = await Promise.all([
      ...['ads?group=current', 'ads?group=drafts', 'resumes', 'vacancies', 'reviews'].map((path) =>
        listOf(member, `/me/${path}`),
      ),
      commentsOf(member),
    ]);
    return Object.entries({ ad: [...ads, ...drafts], resume, vacancy, review, comment }).flatMap(
      ([kind, posts]) =>
        posts.map((post) => {
          const latest = { ...post, ...post.edit };
          const values = KINDS[kind].fields.map((field) => String(latest[field] ?? ''));
          return { member, kind, post, name: nameOf(kind, latest, member), values };
        }),
    );
  };
  return (await Promise.all(members.map(read))).flat();
}

/** Notes all that an open form shows, and checks that it is the member's own. */
function look(phone) {
  const { form } = phone;
  const { fields, restored = [], elsewhere = [], refusal, isSending } = form?.state() ?? {};
  const shown = JSON.stringify([fields, restored, elsewhere]).match(VALUE) ?? [];
  const reachable = JSON.stringify([
    phone.kept('drafts').get(),
    phone.kept('form-drafts').get(),
    phone.kept('recent-searches').get(),
  ]);
  for (const value of [...shown, ...(reachable.match(VALUE) ?? [])])
    expect(origins.get(value).member?.id).toBe(memberOn(phone)?.id);
  if (!form) return;
  expect(isSending).toBe(false);
  for (const value of shown) origins.get(value).seenOn.add(phone);
  for (const { to } of restored) form.meant.add(to);
  if (restored.length > 0) met.add('restored');
  if (refusal && elsewhere.length > 0) met.add(`stale ${form.kind}`);
}

async function type(phone, field) {
  const { form } = phone;
  const name = nameIn(form);
  // Five ratings cannot be unique, so none is traced to its phone.
  const value =
    field === 'rating' ? pick([...'12345']) : freshValue(phone, form.kind === 'review' ? ' noodles' : '');
  forgive((debt) => debt.phone === phone && debt.name === name && debt.field === field);
  if (origins.has(value)) owed.push({ phone, name: name || value, field, value });
  form.meant.add(value);
  await form.type({ [field]: value });
}

async function open(phone, kind, opening) {
  const form = await opening;
  if (!form) return;
  Object.assign(form, { kind, member: memberOn(phone), meant: new Set() });
  look(phone);
  const { blank, name, fields } = KINDS[kind];
  if (kind === 'review') {
    for (const field of fields) if (!form.state().fields[field]) await type(phone, field);
  } else if (!nameIn(form)) {
    await type(phone, name);
    await form.type({ ...blank, [name]: nameIn(form) });
  }
  if (fields.length > 0) await type(phone, pick(fields));
}

function openPost(phone, kind, id) {
  if (kind === 'review') return open(phone, kind, phone.reviewForm(PLACE));
  return open(phone, kind, kind === 'ad' ? phone.adForm({ edit: id }) : phone.jobForm(kind, id));
}

function openJob(phone, kind, stored) {
  const own = stored.find((each) => each.kind === kind && each.member === memberOn(phone));
  return openPost(phone, kind, pick([own, own, own, undefined])?.post.id);
}

async function pickRow(phone) {
  const list = await phone.myAds(pick(['drafts', 'current', 'current']));
  return { ...list, row: pick(list.rows.slice(0, 2)) };
}

/** Each returns what it allows to change on the server. */
const MOVES = {
  newAd: (phone) => open(phone, 'ad', phone.adForm()),
  comment: (phone) => open(phone, 'comment', phone.commentForm()),
  async openAd(phone) {
    const { row } = await pickRow(phone);
    if (row && phone.screens.length > 0)
      await open(phone, 'ad', phone.adForm(row.ad ? { edit: row.id } : { draft: row.id }));
  },
  resume: (phone, stored) => openJob(phone, 'resume', stored),
  vacancy: (phone, stored) => openJob(phone, 'vacancy', stored),
  review: (phone) => openPost(phone, 'review'),
  async ticket(phone) {
    for (const hardCase of await buyTicket(phone, { members, memberOn, pick })) met.add(hardCase);
  },
  /** Has both phones change one post and send it in turn, which chance alone would seldom do. */
  race(phone, stored) {
    const kind = pick(RACED.filter((each) => !met.has(`stale ${each}`))) ?? pick(RACED);
    const own = stored.findLast((each) => each.kind === kind && each.member === memberOn(phone));
    const other = phones.find((each) => each !== phone);
    const sending = own
      ? pick([
          [phone, other],
          [other, phone],
        ])
      : [phone];
    planned = sending.map((each) => [each, 'submit']);
    if (own) planned.unshift([other, 'openSame']);
    return openPost(phone, kind, own?.post.id);
  },
  async openSame(phone, stored) {
    const { form } = phones.find((other) => other !== phone);
    const same = stored.find(({ name }) => form && name === nameIn(form));
    if (same) await openPost(phone, same.kind, same.post.id);
  },
  async deleteAd(phone) {
    const { row, remove } = await pickRow(phone);
    if (!row || phone.screens.length === 0) return undefined;
    const name = (row.ad ?? row.draft.values).title;
    forgive((debt) => debt.name === name);
    await remove(row).catch(() => {});
    return { deleted: name, asDraft: !row.ad || row.ad.status === 'draft' };
  },
  search: (phone) => phone.do(() => phone.kept('recent-searches').set([freshValue(phone)])),

  type: (phone) => phone.form.kind !== 'comment' && type(phone, pick(KINDS[phone.form.kind].fields)),
  async submit({ form }) {
    const sent = form.state().fields;
    await Promise.all(pick([[1], [1, 2]]).map(form.submit));
    return { form, sent };
  },
  close: async ({ form }) => (await form.close(), { form }),
  async discard(phone) {
    if (phone.form.state().restored.length === 0) return;
    forgive((debt) => debt.phone === phone && debt.name === nameIn(phone.form));
    await phone.form.discard();
  },

  restart: async (phone) => void (await phone.restart()),
  endSignIn: (phone) => phone.endSignIn().catch(() => {}),
  signIn: (phone) => phone.signIn(phone.atPrompt ?? members[0]).catch(() => {}),
  async signOut(phone) {
    forgive((debt) => debt.phone === phone);
    await phone.signOut();
  },
  async moderate(_, stored) {
    const waiting = stored.find(
      ({ kind, post }) => kind === 'ad' && (post.edit ?? post).status === 'pending',
    );
    if (waiting) await decide(waiting.post, pick(['approve', 'approve', 'reject']));
    return { decided: waiting?.name };
  },
};

function chooseMove(phone, plan) {
  if (!phone.token) return weighted({ signIn: 4, restart: 1 });
  if (plan === 'openSame' || (plan && phone.form)) return plan;
  const anywhere = { restart: 2, endSignIn: 2, moderate: 2 };
  return phone.form
    ? weighted({ ...anywhere, type: 5, submit: 12, close: 5, discard: 2 })
    : weighted({
        ...anywhere,
        newAd: 4,
        openAd: 4,
        race: 9,
        resume: 3,
        vacancy: 3,
        review: 3,
        ticket: 3,
        comment: 3,
        deleteAd: 2,
        search: 1,
        signOut: 1,
      });
}

function checkServer(phone, before, after, { form, sent, deleted, asDraft, decided }) {
  // Nothing is doubled.
  expect(new Set(after.map(({ name }) => name)).size).toBe(after.length);
  // Nothing goes but what was deleted, and a posted ad never goes as a draft.
  for (const old of before.filter(({ name }) => !after.some((each) => each.name === name)))
    expect([old.name, old.post.status === 'draft']).toEqual([deleted, asDraft]);

  for (const { member, kind, post, name, values } of after) {
    for (const value of [name, ...values].filter((each) => origins.has(each))) {
      expect(origins.get(value).member.id).toBe(member.id);
      everStored.add(value);
    }
    if (post.status !== 'draft') everPosted.add(name);
    const old = before.find((each) => each.name === name);
    if (name === decided || (old?.post.revision === post.revision && old?.post.status === post.status))
      continue;
    // Only what was on the screen is published.
    if (post.status !== 'draft')
      expect([name, ...values]).toEqual(
        sent && [nameIn(form, sent), ...KINDS[kind].fields.map((field) => sent[field])],
      );
    values.forEach((value, index) => {
      const replaced = old?.values[index];
      if (!old || replaced === value) return;
      // A value is replaced only on a phone that has shown it, and only by one that was just typed or listed.
      if (origins.has(replaced)) expect(origins.get(replaced).seenOn.has(phone)).toBe(true);
      if (old.post.status !== 'draft') expect(form.meant).toContain(value);
      met.add(`changed ${kind}`);
    });
    met.add(`stored ${kind}`);
  }
}

function checkNothingIsLost(stored) {
  // An edit that is left goes with its post, also if it was typed after another phone had deleted that.
  const isDeleted = (name) => everPosted.has(name) && !stored.some((each) => each.name === name);
  forgive(({ phone: { form }, name }) => isDeleted(name) && !(form && nameIn(form) === name));
  // Another member's sign-in clears the phone, as its prompt warns.
  forgive(
    ({ phone, value }) =>
      everStored.has(value) || phone.app.store.getState().kept.ownerId !== origins.get(value).member.id,
  );
  for (const { phone, value } of owed)
    expect(phone.storage.get('persist:kept').match(VALUE) ?? []).toContain(value);
}

const HARD_CASES = [
  ...RACED.flatMap((kind) => [`changed ${kind}`, `stale ${kind}`]),
  'stored comment',
  'restored',
  'handed over',
  'paid unheard',
];
const unmet = () => HARD_CASES.filter((each) => !met.has(each));

afterAll(switchPhonesOff);

test('no ad, text, price or ticket is lost, doubled, published unseen or shown to the wrong person', async () => {
  members = [
    await newMember(Math.min(200, MOST_STEPS >> 2)),
    await newMember(Math.min(200, MOST_STEPS >> 3)),
  ];
  for (const member of members) await api(member, 'PATCH', '/me', { isEmployer: true });
  phones = [await phoneOf(members[0]), await phoneOf(members[0])];
  const trail = [];
  let stored = [];

  for (let step = 0; step < (unmet().length > 0 ? MOST_STEPS : STEPS); step++) {
    const [phone, plan] = planned.shift() ?? [pick(phones)];
    const move = chooseMove(phone, plan);
    const holder = memberOn(phone);
    phone.network = weighted({ fine: 13, 'loses a reply': 4, 'breaks down': 2, offline: 1 });
    phone.atPrompt = pick([members[0], members[0], members[0], members[1], undefined]);
    trail.push(`${step}: phone ${phones.indexOf(phone)}, ${move}, network ${phone.network}`);
    try {
      const allowed = await MOVES[move](phone, stored);
      const before = stored;
      stored = await readServer();
      checkServer(phone, before, stored, allowed || {});
      look(phone);
      checkNothingIsLost(stored);
      if (holder && memberOn(phone) && memberOn(phone) !== holder) {
        expect((await api(phone, 'GET', '/me')).id).toBe(memberOn(phone).id);
        met.add('handed over');
      }
    } catch (error) {
      throw new Error(
        `Seed ${SEED}, after:\n${trail.slice(-25).join('\n')}\n${error.stack ?? JSON.stringify(error)}`,
      );
    }
  }

  expect(unmet()).toEqual([]);
});
