export { MainTabs as default } from '@/pages/shell';
