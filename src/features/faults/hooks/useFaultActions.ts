import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import {
  buildCloseFaultRequest,
  buildFollowUpRequest,
} from '@/services/api/endpoints/faults.api';
import type { Fault } from '@/services/api/types';
import { useConfirm } from '@/shared/components';

export function useFaultActions(fault: Fault) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { submit, error } = useSubmit();
  const subject = fault.comment || fault.text;

  async function createJob(): Promise<void> {
    const result = await submit(
      {
        request: buildFollowUpRequest(fault.id, {}),
        recordId: fault.id,
        label: { action: 'createFollowUp', subject },
      },
      t('faults.jobCreated'),
    );
    if (result?.status === 'sent') {
      navigation.navigate('JobDetail', { jobId: result.data.id });
    }
  }

  async function closeFault(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('faults.close.title'),
      message: t('faults.close.message'),
      confirmLabel: t('faults.close.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submit(
        {
          request: buildCloseFaultRequest(fault.id),
          recordId: fault.id,
          label: { action: 'closeFault', subject },
        },
        t('faults.close.done'),
      );
    }
  }

  return { createJob, closeFault, error };
}
