export { ProgrammeView as default } from '@/pages/programme';
