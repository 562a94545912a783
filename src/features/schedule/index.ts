export { useAvailability } from './hooks/useAvailability';
export { usePendingRequestCount } from './hooks/useScheduleRequests';
export { ScheduleRequestFormScreen } from './screens/ScheduleRequestFormScreen';
export { ScheduleRequestScreen } from './screens/ScheduleRequestScreen';
export { ScheduleRequestsScreen } from './screens/ScheduleRequestsScreen';
export { ScheduleScreen } from './screens/ScheduleScreen';
export { ShiftFormScreen } from './screens/ShiftFormScreen';
