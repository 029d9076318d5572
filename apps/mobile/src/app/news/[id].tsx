export { StoryView as default } from '@/pages/story';
