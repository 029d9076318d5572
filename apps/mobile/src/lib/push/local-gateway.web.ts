import { showToast } from '../toast';
import type { LocalPushGateway } from './gateway';

/** A page cannot schedule a notification, so new notices show as toasts while it is open. */
export const pushGateway: LocalPushGateway = {
  register: async () => true,
  onMessage: () => () => {},
  unregister: async () => {},
  raise: async ({ title, body, tone = 'info' }) => showToast(title, tone, { detail: body }),
  remind: async () => {},
};
