export { ProgrammeView } from './view/ProgrammeView';
