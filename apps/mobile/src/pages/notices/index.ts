// What the inbox, the bell and the notifications share. It has no route of its own.
export { describeNotice } from './business/describe-notice';
export { useNoticeDelivery } from './business/useNoticeDelivery';
export { useUnreadCount } from './business/useUnreadCount';
export { noticesApi } from './services/notices';
