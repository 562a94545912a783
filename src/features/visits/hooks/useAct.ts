import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { useRequest } from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import { useDevice } from '@/services/device/DeviceContext';
import type { VisitDraft } from '@/services/drafts/types';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

import { ensureActPdf } from '../utils/actPdf';
import {
  type CloseBlocker,
  findCloseBlocker,
  getActNumber,
} from '../utils/closing';
import { sanitizeText } from '../utils/draftChanges';
import { queueVisit } from '../utils/queueVisit';
import { useEditDraft } from './useEditDraft';
import { useVisitNavigation } from './useVisitNavigation';

const MAX_TEXT_LENGTHS = {
  workSummary: limits.maxLongTextLength,
  clientRemarks: limits.maxLongTextLength,
  signerName: limits.maxNameLength,
};

export function useAct(draft: VisitDraft) {
  const visitId = draft.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, media, outbox, sync } = useWorkspace();
  const { files, images, pdf } = useDevice();
  const showToast = useToast();
  const editDraft = useEditDraft(visitId);
  const { openAnswer, leaveVisit } = useVisitNavigation(visitId);
  const { run, isBusy, error, errorCode } = useRequest();
  const scrollRef = useRef<ScrollView>(null);
  const [reportedKind, setReportedKind] = useState<CloseBlocker['kind']>();
  const pdfServices = { drafts, media, files, images, pdf };
  const blocker = findCloseBlocker(draft);

  function reportBlocker(closeBlocker: CloseBlocker): void {
    if (closeBlocker.kind === 'answer') {
      openAnswer(closeBlocker.answerIndex, true);
    } else {
      setReportedKind(closeBlocker.kind);
      scrollRef.current?.scrollToEnd();
    }
  }

  function getInputProps(field: keyof typeof MAX_TEXT_LENGTHS) {
    const maxLength = MAX_TEXT_LENGTHS[field];
    return {
      label: t(`visits.act.${field}`),
      value: draft[field],
      maxLength,
      onChangeText: (text: string) =>
        editDraft(latestDraft => ({
          ...latestDraft,
          [field]: sanitizeText(text, maxLength),
        })),
    };
  }

  /** The signature comes last, because any later change would remove it. */
  function openSignaturePad(): void {
    Keyboard.dismiss();
    if (blocker && blocker.kind !== 'signature') {
      reportBlocker(blocker);
    } else {
      navigation.navigate('Signature', { visitId });
    }
  }

  async function previewPdf(): Promise<void> {
    if (blocker?.kind === 'answer') {
      reportBlocker(blocker);
      return;
    }
    const result = await run(() => ensureActPdf(pdfServices, draft));
    if (result && navigation.isFocused()) {
      navigation.navigate('PdfDocument', {
        remoteKey: result.data,
        title: t('acts.documentTitle', { number: getActNumber(draft) }),
      });
    }
  }

  async function closeVisit(): Promise<void> {
    if (blocker) {
      reportBlocker(blocker);
      return;
    }
    const result = await run(() =>
      queueVisit({ ...pdfServices, outbox }, draft),
    );
    if (result?.data) {
      // A toast would cover the next screen's own message about the queued visit.
      if (!sync.status.getValue().isOffline) {
        showToast(t('visits.act.closed'));
      }
      leaveVisit();
    }
  }

  return {
    scrollRef,
    /** The reported requirement, for as long as it is unmet. */
    errorKind: blocker?.kind === reportedKind ? reportedKind : undefined,
    isBusy,
    error:
      errorCode === 'payload_too_large' ? t('visits.act.pdfTooLarge') : error,
    getInputProps,
    openSignaturePad,
    previewPdf,
    closeVisit,
  };
}
