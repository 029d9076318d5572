export { ProgrammeView as default } from '@/pages/events';
