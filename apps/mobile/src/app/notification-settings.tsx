export { NoticeSettingsView as default } from '@/pages/notice-settings';
