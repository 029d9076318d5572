export { LeisureView } from './view/LeisureView';
