import { type ApiClient, readData } from '../client';
import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function fetchScheduleWeek(api: ApiClient, weekStart: string) {
  return readData(api.GET('/schedule', { params: { query: { weekStart } } }));
}

export function buildCopyWeekRequest(weekStart: string) {
  return createWriteRequest('post', '/schedule/copy', { body: { weekStart } });
}

export function buildCreateShiftRequest(body: Schemas['ShiftCreate']) {
  return createWriteRequest('post', '/shifts', { body });
}

export function buildUpdateShiftRequest(
  id: string,
  body: Schemas['ShiftUpdate'],
) {
  return createWriteRequest('patch', '/shifts/{id}', { path: { id }, body });
}

export function buildDeleteShiftRequest(id: string) {
  return createWriteRequest('delete', '/shifts/{id}', { path: { id } });
}

export function buildCreateScheduleRequest(
  body: Schemas['ScheduleRequestCreate'],
) {
  return createWriteRequest('post', '/schedule-requests', { body });
}

export function buildWithdrawScheduleRequest(id: string) {
  return createWriteRequest('delete', '/schedule-requests/{id}', {
    path: { id },
  });
}

export function buildDecideScheduleRequest(
  id: string,
  body: Schemas['ScheduleRequestDecision'],
) {
  return createWriteRequest('post', '/schedule-requests/{id}/decision', {
    path: { id },
    body,
  });
}

export function buildCancelHolidayRequest(id: string) {
  return createWriteRequest('post', '/schedule-requests/{id}/cancel', {
    path: { id },
  });
}
