import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/workspace';
import { buildCopyWeekRequest } from '@/services/api/endpoints/schedule.api';
import type { Schemas } from '@/services/api/types';
import { useWorkspace } from '@/services/workspace/hooks';
import { useConfirm, useToast } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

type CopyResult = Schemas['ShiftBatchResult'];

export function useCopyWeek(weekStart: string, weekLabel: string) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const resultSheet = useDisclosure();
  const [result, setResult] = useState<CopyResult>({
    createdCount: 0,
    skipped: [],
  });

  function showResult(copyResult: CopyResult): void {
    if (copyResult.skipped.length > 0) {
      setResult(copyResult);
      resultSheet.open();
    } else if (copyResult.createdCount > 0) {
      showToast(t('schedule.copy.copied', { count: copyResult.createdCount }));
    } else {
      showToast(t('schedule.copy.nothingToCopy'), 'error');
    }
  }

  async function copyWeek(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('schedule.copy.title'),
      message: t('schedule.copy.message', { dates: weekLabel }),
      confirmLabel: t('schedule.copy.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const outcome = await outbox.submit({
        request: buildCopyWeekRequest(weekStart),
        label: { action: 'copyWeek', subject: weekLabel },
      });
      if (outcome.status === 'sent') {
        showResult(outcome.data);
      } else {
        showToast(t('workspace.queuedToast'), 'queued');
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return { copyWeek, result, resultSheet };
}

export type WeekCopy = ReturnType<typeof useCopyWeek>;
