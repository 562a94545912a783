export { JobCard } from './components/JobCard';
export { useOpenJobCounts } from './hooks/useOpenJobCounts';
export { useVisibleJobs } from './hooks/useVisibleJobs';
export { JobDetailScreen } from './screens/JobDetailScreen';
export { JobFormScreen } from './screens/JobFormScreen';
export { JobListScreen } from './screens/JobListScreen';
export { JobsScreen } from './screens/JobsScreen';
export { MyJobsScreen } from './screens/MyJobsScreen';
export { isJobOpen } from './utils/jobState';
export { getRequestStage, type RequestStage } from './utils/requestStage';
export {
  calculateSeasonDeadline,
  getZonedDate,
  type Season,
  SEASONS,
} from './utils/seasons';
