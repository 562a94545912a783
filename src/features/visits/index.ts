export { AnswerGroups } from './components/AnswerGroups';
export { JobVisitFooter } from './components/JobVisitFooter';
export { JobVisitSections } from './components/JobVisitSections';
export { MaterialList } from './components/MaterialList';
export { VisitStatePill } from './components/VisitStatePill';
export { useCorrectVisit } from './hooks/useCorrectVisit';
export { useJobVisits } from './hooks/useJobVisits';
export { buildChecklist } from './utils/checklist';
export type { JobVisit } from './utils/jobVisits';
