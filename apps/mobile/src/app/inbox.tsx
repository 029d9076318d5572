export { InboxView as default } from '@/pages/inbox';
