export { ResumeView } from './view/ResumeView';
