export { JobCard } from './components/JobCard';
export { useOpenJobCounts } from './hooks/useOpenJobCounts';
export { useVisibleJobs } from './hooks/useVisibleJobs';
export { isJobOpen } from './utils/jobState';
