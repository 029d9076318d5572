export { ResumeView as default } from '@/pages/resume';
