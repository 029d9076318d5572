export { DirectoryView as default } from '@/pages/directory';
