import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useIsManager, useSubmit } from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import { useOutboxItems } from '@/services/workspace/hooks';
import { useDisclosure, useUnsavedChangesGuard } from '@/shared/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';
import { requiredText } from '@/shared/utils';

import type { ActListing } from '../utils/actListings';
import {
  type ActDecision,
  createDecisionWrite,
  findQueuedDecision,
} from '../utils/decisions';

const reasonSchema = object({ reason: requiredText(limits.maxReasonLength) });

export type ActDecisionState = ReturnType<typeof useActDecision>;

export function useActDecision(act: ActListing) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isManager = useIsManager();
  const storedDecision = findQueuedDecision(useOutboxItems(), act.id);
  const sheet = useDisclosure();
  const form = useForm({
    resolver: yupResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const { submit, isBusy, error } = useSubmit(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const isSubmittedRef = useRef(false);
  const negativeDecision: 'dismiss' | 'reject' = act.conflictReason
    ? 'dismiss'
    : 'reject';

  async function submitDecision(
    decision: ActDecision,
    reason?: string,
  ): Promise<boolean> {
    const result = await submit(
      createDecisionWrite(act, decision, reason),
      t(`acts.decisionSent.${decision}`),
    );
    return result !== null;
  }

  function leaveScreen(): void {
    allowLeaving();
    goBack();
  }

  return {
    // Every write passes through the outbox, also one that is being sent now.
    queuedDecision: isBusy ? undefined : storedDecision,
    canDecide:
      isBusy || (isManager && act.status === 'submitted' && !storedDecision),
    negativeDecision,
    control: form.control,
    isBusy,
    error,
    isSheetOpen: sheet.isOpen,
    openSheet: sheet.open,

    async approveAct(): Promise<void> {
      if (await submitDecision('approve')) {
        leaveScreen();
      }
    },

    submitReason: form.handleSubmit(async ({ reason }) => {
      if (await submitDecision(negativeDecision, reason)) {
        isSubmittedRef.current = true;
        sheet.close();
      }
    }),

    handleSheetClose(): void {
      sheet.close();
      form.reset();
      if (isSubmittedRef.current) {
        isSubmittedRef.current = false;
        leaveScreen();
      }
    },
  };
}
