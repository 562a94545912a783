import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';

export const LINK_PREFIX = 'plantroom://';

export function createJobLink(jobId: string): string {
  return `${LINK_PREFIX}jobs/${jobId}`;
}

export function createScheduleRequestLink(requestId: string): string {
  return `${LINK_PREFIX}schedule-requests/${requestId}`;
}

export function createVisitLink(visitId: string): string {
  return `${LINK_PREFIX}visits/${visitId}`;
}

/** The returned function gives false for a link that names no screen. */
export function useOpenLink(): (link: string) => boolean {
  const linkTo = useLinkTo();
  return useCallback(
    link => {
      try {
        linkTo(`/${link.slice(LINK_PREFIX.length)}`);
        return true;
      } catch {
        return false;
      }
    },
    [linkTo],
  );
}
