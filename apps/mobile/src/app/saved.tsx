export { SavedView as default } from '@/pages/saved';
