export { ActStatusPill } from './components/ActStatusPill';
export { useUndecidedActCount } from './hooks/useWaitingActs';
export { ActReviewScreen } from './screens/ActReviewScreen';
export { ApprovalsScreen } from './screens/ApprovalsScreen';
