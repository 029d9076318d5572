export { StoryView } from './view/StoryView';
