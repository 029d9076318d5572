// What the jobs list, the details, the forms and My posts share. It has no route of its own.
export { openJobForm, openJobPost } from './business/links';
export { useJobPost } from './business/useJobPost';
export { JobDetail } from './components/JobDetail';
export { JobSummary } from './components/JobSummary';
export { PostingArea } from './components/PostingArea';
export { jobsApi } from './services/job-posts';
export type { JobKind, JobPost } from './types/job-post';
