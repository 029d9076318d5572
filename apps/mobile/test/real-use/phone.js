/* global jest */
// A phone that runs the app's own store and hooks against the demo server. Each start loads the app's modules
// afresh, over the phone's own storage and a network that a test can break.
import { act, renderHook } from '@testing-library/react-native/pure';
import axios, { AxiosError } from 'axios';
import { createElement } from 'react';
import { Provider } from 'react-redux';

import { api, STORY } from './server';

// These hold nothing of one phone, and are slow to load.
const SHARED = Object.fromEntries(
  [
    'react',
    'react-native',
    'react-redux',
    'react-i18next',
    'react-hook-form',
    'redux-persist',
    'zod/v3',
    '@reduxjs/toolkit',
    '@reduxjs/toolkit/query',
    '@reduxjs/toolkit/query/react',
    '@city-guide/contract/texts/translator',
    '@city-guide/contract/guide/city-time',
    '@/lib/i18n',
    '@/lib/rules',
    '@/lib/server-url',
    '@/theme',
  ].map((name) => [name, jest.requireActual(name)]),
);

const APP = [
  '@/lib/store',
  '@/lib/store/kept-value',
  '@/lib/api/backend',
  '@/lib/session/prompt',
  '@/lib/member/sign-in',
  '@/lib/member/sign-out',
  '@/lib/member/turn',
  '@/hooks/useCity',
  '@/hooks/useKeptForm',
  '@/hooks/discussion/useComments',
  '@/hooks/discussion/useCommentForm',
  '@/pages/shell/services/shell.service',
  '@/pages/shell/business/useTokenRevocation',
  '@/pages/post/business/useStartingDraft',
  '@/pages/post/business/useAdWizard',
  '@/pages/my-ads/business/useMyAds',
  '@/pages/my-ads/business/useAdActions',
  '@/pages/my-posts/business/useOwnPosts',
  '@/pages/post-job/business/useJobForm',
  '@/pages/review-form/business/useReviewForm',
  '@/pages/notice-settings/business/useNoticeChoices',
  '@/pages/checkout/business/useCheckout',
];

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const overHttp = axios.getAdapter('http');

function standIns(phone, run) {
  const unreachable = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  const counted = (work) => (run.busy++, work.finally(() => run.busy--));

  async function transmit(config) {
    if (!run.isOn || phone.network === 'offline') return unreachable();
    // As XMLHttpRequest does on a phone.
    if (config.data === undefined) config.headers.setContentType(null);
    if (phone.network === 'fine' || config.method === 'get') return overHttp(config);
    phone.network = phone.network === 'loses a reply' ? 'fine' : 'offline';
    return overHttp(config).then(unreachable, unreachable);
  }

  async function answerPrompt() {
    const { signInWith, settleSignIn } = phone.app;
    phone.prompts++;
    await pause(0);
    const token = phone.atPrompt?.spareTokens.pop();
    settleSignIn(
      token !== undefined &&
        (await signInWith(token).then(
          () => true,
          () => false,
        )),
    );
  }

  const get = (place) => async (key) => place.get(key) ?? null;
  const set = (place) => async (key, value) => void (run.isOn && place.set(key, value));
  const { storage, keychain } = phone;
  return {
    axios: {
      ...axios,
      create: (config) => axios.create({ ...config, adapter: (each) => counted(transmit(each)) }),
    },
    '@react-native-async-storage/async-storage': {
      getItem: get(storage),
      setItem: set(storage),
      removeItem: set(storage),
    },
    'expo-secure-store': {
      getItemAsync: get(keychain),
      setItemAsync: set(keychain),
      deleteItemAsync: set(keychain),
    },
    'expo-router': {
      useIsFocused: () => true,
      useFocusEffect() {},
      useLocalSearchParams: () => phone.params,
      useRoute: () => phone,
      router: {
        navigate: () => counted(answerPrompt()),
        canGoBack: () => true,
        back: () => phone.leave(),
        dismissTo: () => phone.leave(),
        setParams() {},
      },
    },
    'expo-web-browser': { openBrowserAsync: async (url) => void phone.browsed.push(url) },
    '@/lib/toast': { showToast: (text) => phone.toasts.push(text) },
    '@/lib/push/local-gateway': { pushGateway: { register: async () => true } },
    '@/lib/drafts/photo-shelf': {
      photoShelf: { put: async () => {}, formPart: () => Promise.reject(new Error('Unreadable')) },
    },
    '@/pages/post/services/photo-picker.service': {
      pickPhotos: async () => [{}],
      shrinkPhoto: async () => '',
    },
    '@/components/EmptyState': {},
    '@/components/Skeleton': {},
  };
}

class Phone {
  storage = new Map();
  keychain = new Map();
  /** Or 'offline'. 'loses a reply' and 'breaks down' let one change arrive unanswered; the second then is offline. */
  network = 'fine';
  /** Who signs in when the app asks. Without anybody, the prompt is closed. */
  atPrompt = undefined;
  prompts = 0;
  toasts = [];
  browsed = [];
  params = {};
  screens = [];

  async start() {
    const run = (this.run = { isOn: true, busy: 0 });
    jest.isolateModules(() => {
      for (const [name, module] of Object.entries({ ...SHARED, ...standIns(this, run) }))
        jest.doMock(name, () => module);
      this.app = Object.assign({}, ...APP.map((name) => jest.requireActual(name)));
    });
    const { restoreStore, onTurnEnd, useCity, useCityQuery, useTokenRevocation } = this.app;
    await restoreStore();
    // As MembersOnly does.
    onTurnEnd(() => this.leave());
    this.shell = this.render(() => {
      useTokenRevocation();
      useCityQuery(undefined, { refetchOnMountOrArgChange: true });
      return useCity();
    });
    await this.settle();
    return this;
  }

  /** As when the system ends the app: nothing more is sent or stored. */
  kill() {
    this.run.isOn = false;
    this.leave();
    this.shell.unmount();
    this.app.store.dispatch(this.app.backend.util.resetApiState());
  }

  restart() {
    this.kill();
    return this.start();
  }

  render(hook) {
    const { store } = this.app;
    return renderHook(hook, { wrapper: ({ children }) => createElement(Provider, { store }, children) });
  }

  async show(hook) {
    const screen = this.render(hook);
    this.screens.push(screen);
    await this.settle();
    return screen.result;
  }

  leave() {
    for (const screen of this.screens.splice(0)) screen.unmount();
    this.form = undefined;
  }

  async settle() {
    for (let quiet = 0; quiet < 4; quiet = this.run.busy > 0 ? 0 : quiet + 1) await pause(6);
  }

  async do(action) {
    let work;
    act(() => void (work = action()));
    try {
      return await work;
    } finally {
      await this.settle();
    }
  }

  get token() {
    return this.app.store.getState().session.token;
  }

  kept = (name) => this.app.keptValue('member', name);
  signIn = (member) => this.do(() => this.app.signInWith(member.spareTokens.pop()));
  signOut = () => this.do(this.app.signOut);
  /** On the server, without the app hearing of it. */
  endSignIn = () => api(this, 'POST', '/me/sign-out');

  goTo(params) {
    this.leave();
    this.params = params;
  }

  async myAds(tab, params) {
    const { useMyAds, useAdActions } = this.app;
    this.goTo({ tab, ...params });
    const screen = await this.show(() => ({ ...useMyAds(), ...useAdActions() }));
    const { ads, rows, sentId, confirm, renew } = screen.current;
    return {
      sentId,
      rows: ads.currentData ? rows(ads.currentData) : [],
      markSold: (row) => this.do(() => confirm({ about: 'sold', ...row })),
      renew: ({ id }) => this.do(() => renew(id)),
      remove: (row) => this.do(() => confirm({ about: 'delete', ...row })),
    };
  }

  async checkout(params) {
    this.goTo(params);
    const screen = await this.show(this.app.useCheckout);
    return { ticket: () => screen.current.ticket, buy: () => this.do(screen.current.buy) };
  }

  /** Each of these gives the open form, or nothing when it would not open. */
  async adForm(params = {}) {
    const { useStartingDraft, useAdWizard } = this.app;
    const city = this.shell.result.current;
    this.goTo(params);
    const gate = await this.show(() => useStartingDraft(city));
    const { start } = gate.current;
    if (!start || this.screens.length === 0) return undefined;
    const wizard = await this.show(() => useAdWizard(start, city));
    return (this.form = {
      state: () => wizard.current,
      type: (fields) => this.do(() => wizard.current.type(fields)),
      submit: () => this.do(wizard.current.submit),
      close: () => this.do(wizard.current.close),
      discard: () => this.do(() => (gate.current.discard(wizard.current.draft), this.leave())),
    });
  }

  async keptForm(useOpen, useOpened) {
    this.goTo({});
    const opened = (await this.show(useOpen)).current.currentData;
    if (!opened || this.screens.length === 0) return undefined;
    const { useController, useFormState } = SHARED['react-hook-form'];
    const form = await this.show(() => useOpened(opened));
    const { control } = form.current;
    const inputs = Object.keys(opened.start.fields).map((name) =>
      this.render(() => useController({ control, name }).field),
    );
    const errors = this.render(() => useFormState({ control }).errors);
    this.screens.push(...inputs, errors);
    const fields = () => inputs.map(({ result }) => result.current);
    return (this.form = {
      state: () => ({
        ...form.current.unsent,
        isSending: form.current.isSending,
        fields: Object.fromEntries(fields().map(({ name, value }) => [name, value])),
        refusal: errors.result.current.root?.server?.message,
      }),
      type: (typed) =>
        this.do(() => fields().forEach(({ name, onChange }) => name in typed && onChange(typed[name]))),
      submit: () => this.do(form.current.submit),
      close: () => this.do(() => this.leave()),
      discard: () => this.do(() => (form.current.unsent.onDiscard(), this.leave())),
    });
  }

  jobForm(kind, id) {
    const { useJobOpening, useJobForm } = this.app;
    const useOpen = () => useJobOpening(kind, id, this.shell.result.current);
    const useOpened = (opened) => useJobForm({ kind, opened });
    return this.keptForm(useOpen, useOpened);
  }

  reviewForm(target) {
    const { useReviewOpening, useReviewForm } = this.app;
    const useOpen = () => useReviewOpening(target, false);
    return this.keptForm(useOpen, useReviewForm);
  }

  commentForm() {
    const { useComments, useCommentForm, useKeptForm } = this.app;
    const useOpen = () => useCommentForm(useComments(STORY));
    return this.keptForm(useOpen, useKeptForm);
  }
}

const phones = [];

export async function phoneOf(member) {
  // The server's answers arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const phone = await new Phone().start();
  phones.push(phone);
  await phone.signIn(member);
  return phone;
}

export async function switchPhonesOff() {
  for (const phone of phones.splice(0)) phone.kill();
  await pause(100);
}
