import type { Notice } from '@/services/api/types';
import type { IconName } from '@/shared/components';
import {
  createJobLink,
  createScheduleRequestLink,
  createVisitLink,
} from '@/shared/navigation/links';
import type { Tone } from '@/theme';

import type { ListedNotice } from '../utils/noticeList';

interface NoticeKindDefinition {
  icon: IconName;
  tone: Tone;
  /** Returns a `plantroom://` link, or null when there is no record to open. */
  getLink(notice: ListedNotice): string | null;
}

function getJobLink({ jobId }: ListedNotice): string | null {
  return jobId && createJobLink(jobId);
}

function getActLink({ visitId }: ListedNotice): string | null {
  return visitId && createVisitLink(visitId);
}

function getScheduleRequestLink({ refId }: ListedNotice): string {
  return createScheduleRequestLink(refId);
}

const NOTICE_KINDS: Record<Notice['kind'], NoticeKindDefinition> = {
  newJob: { icon: 'clipboard-plus-outline', tone: 'info', getLink: getJobLink },
  departureReminder: { icon: 'alarm', tone: 'warning', getLink: getJobLink },
  jobChanged: {
    icon: 'clipboard-edit-outline',
    tone: 'info',
    getLink: getJobLink,
  },
  jobReassigned: {
    icon: 'account-switch-outline',
    tone: 'neutral',
    getLink: getJobLink,
  },
  jobCancelled: { icon: 'cancel', tone: 'neutral', getLink: getJobLink },
  jobCommented: {
    icon: 'comment-text-outline',
    tone: 'primary',
    getLink: getJobLink,
  },
  actSubmitted: { icon: 'file-sign', tone: 'review', getLink: getActLink },
  actApproved: {
    icon: 'check-decagram-outline',
    tone: 'success',
    getLink: getActLink,
  },
  // The rework starts from the job.
  actRejected: {
    icon: 'file-undo-outline',
    tone: 'danger',
    getLink: getJobLink,
  },
  actDismissed: {
    icon: 'file-cancel-outline',
    tone: 'neutral',
    getLink: getActLink,
  },
  conflict: { icon: 'call-split', tone: 'danger', getLink: getActLink },
  quoteWaiting: { icon: 'cash-clock', tone: 'warning', getLink: getJobLink },
  quoteDecided: { icon: 'cash-check', tone: 'primary', getLink: getJobLink },
  requestReported: {
    icon: 'message-alert-outline',
    tone: 'warning',
    getLink: getJobLink,
  },
  scheduleRequestFiled: {
    icon: 'calendar-question',
    tone: 'review',
    getLink: getScheduleRequestLink,
  },
  scheduleRequestDecided: {
    icon: 'calendar-check',
    tone: 'primary',
    getLink: getScheduleRequestLink,
  },
};

export function getNoticeKindDefinition(
  kind: Notice['kind'],
): NoticeKindDefinition {
  // A newer server may send a kind that this build does not know.
  return (
    NOTICE_KINDS[kind] ?? {
      icon: 'bell-outline',
      tone: 'neutral',
      getLink: getJobLink,
    }
  );
}
