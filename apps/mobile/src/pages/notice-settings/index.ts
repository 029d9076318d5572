export { NoticeSettingsView } from './view/NoticeSettingsView';
