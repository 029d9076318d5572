export { AppFrame } from './view/AppFrame';
export { CrashView } from './view/CrashView';
export { MainTabs } from './view/MainTabs';
export { NotFoundView } from './view/NotFoundView';
