export { DirectoryView } from './view/DirectoryView';
