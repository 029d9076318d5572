import type { ToastKind } from '../toast';

export type PushMessage = {
  /** A later message with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** Good news or bad, where it is either. */
  tone?: ToastKind;
  /** The screen that a tap opens. */
  path: string;
};

type Reminder = PushMessage & { at: string };

/** How notifications reach the member. A vendor's push service would be another implementation. */
type PushGateway = {
  /** Asks for permission where it has not been asked yet, and says whether it is granted. */
  register: () => Promise<boolean>;
  /** Listens for tapped notifications, and returns the way to stop. */
  onMessage: (listener: (message: Pick<PushMessage, 'path'>) => void) => () => void;
  unregister: () => Promise<void>;
};

/** With no push service, the app raises the notifications itself. */
export type LocalPushGateway = PushGateway & {
  raise: (message: PushMessage) => Promise<void>;
  /** Replaces all waiting reminders. */
  remind: (reminders: Reminder[]) => Promise<void>;
};
