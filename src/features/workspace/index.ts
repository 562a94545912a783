export { CachedList } from './components/CachedList';
export { CacheGate } from './components/CacheGate';
export { DateTimeField } from './components/DateTimeField';
export { LoadingPlaceholder } from './components/LoadingPlaceholder';
export { MissingRecordScreen } from './components/MissingRecordScreen';
export { PagedList } from './components/PagedList';
export { QueuedPill } from './components/QueuedPill';
export { StackScreen } from './components/StackScreen';
export { TabScreen } from './components/TabScreen';
export { ACT_STATUS_TONES } from './constants/actStatuses';
export {
  AMOUNT_RULES,
  QUANTITY_RULES,
  READING_RULES,
} from './constants/decimalRules';
export { MANAGER_ROLES, type TabName, TABS_BY_ROLE } from './constants/roles';
export { useCompanyToday } from './hooks/useCompanyToday';
export { useDeleteRecord } from './hooks/useDeleteRecord';
export { useEditableRecord } from './hooks/useEditableRecord';
export { useIsClient } from './hooks/useIsClient';
export { useIsManager } from './hooks/useIsManager';
export { useQueuedChanges } from './hooks/useQueuedChanges';
export { type RecordEdit, useRecordForm } from './hooks/useRecordForm';
export { useRequest } from './hooks/useRequest';
export { useSortedRecords } from './hooks/useSortedRecords';
export { useSubmit } from './hooks/useSubmit';
export {
  UnreadNoticeCountContext,
  useUnreadNoticeCount,
} from './hooks/useUnreadNoticeCount';
export { useUnsentItems } from './hooks/useUnsentItems';
export {
  getErrorCodeMessage,
  getErrorMessage,
  getRefusalMessage,
} from './utils/errorMessages';
