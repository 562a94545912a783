import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/services/api/generated/limits';
import { useWorkspace } from '@/services/workspace/hooks';
import { useUnsavedChangesGuard } from '@/shared/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';

import { signDraft } from '../utils/draftChanges';

export function useSignature(visitId: string) {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const goBack = useGoBack();
  const [png, setPng] = useState<string | null>(null);
  const [padKey, setPadKey] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const allowLeaving = useUnsavedChangesGuard(png !== null);

  function changeSignature(nextPng: string | null): void {
    setPng(nextPng);
    setError(null);
  }

  function clearPad(): void {
    changeSignature(null);
    setPadKey(padKey + 1);
  }

  function saveSignature(): void {
    if (!png) {
      setError(t('visits.signature.empty'));
    } else if (png.length > limits.maxSignatureLength) {
      setError(t('visits.signature.tooLarge'));
    } else {
      drafts.update(visitId, signDraft(png, new Date()));
      allowLeaving();
      goBack();
    }
  }

  return { padKey, error, changeSignature, clearPad, saveSignature };
}
