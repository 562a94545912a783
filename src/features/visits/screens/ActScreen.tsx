import { useTranslation } from 'react-i18next';

import type { VisitDraft } from '@/services/drafts/types';
import {
  Button,
  ButtonRow,
  FieldError,
  FieldFrame,
  Input,
  SectionHeader,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ActContentRows } from '../components/ActContentRows';
import { OpenVisitGate } from '../components/OpenVisitGate';
import { SignatureCard } from '../components/SignatureCard';
import { StepScreen } from '../components/StepScreen';
import { VisitSummaryCard } from '../components/VisitSummaryCard';
import { useAct } from '../hooks/useAct';
import { useDraft } from '../hooks/useDraft';

const LONG_TEXT_FIELDS = ['workSummary', 'clientRemarks'] as const;

function ActEditor({ draft }: { draft: VisitDraft }) {
  const { t } = useTranslation();
  const act = useAct(draft);
  const lacksSignerName = act.errorKind === 'signerName';
  const lacksSignature = act.errorKind === 'signature';
  return (
    <StepScreen
      visitId={draft.id}
      step="Act"
      scrollRef={act.scrollRef}
      error={act.error}
      footer={
        <ButtonRow>
          <Button
            label={t(
              draft.pdfRemoteKey
                ? 'visits.act.viewPdf'
                : 'visits.act.generatePdf',
            )}
            variant="secondary"
            isDisabled={act.isBusy}
            onPress={act.previewPdf}
          />
          <Button
            label={t('visits.act.close')}
            isDisabled={act.isBusy}
            onPress={act.closeVisit}
          />
        </ButtonRow>
      }
    >
      <VisitSummaryCard draft={draft} />
      <ActContentRows draft={draft} />
      {LONG_TEXT_FIELDS.map(field => (
        <FieldFrame key={field} label={t(`visits.act.${field}`)} isOptional>
          <Input {...act.getInputProps(field)} multiline isCompact />
        </FieldFrame>
      ))}
      <FieldFrame
        label={t('visits.act.signerName')}
        error={lacksSignerName ? t('visits.act.signerNameNeeded') : undefined}
      >
        <Input
          {...act.getInputProps('signerName')}
          hasError={lacksSignerName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType={draft.signature ? 'done' : 'next'}
          onSubmitEditing={draft.signature ? undefined : act.openSignaturePad}
        />
      </FieldFrame>
      <SectionHeader
        title={t('visits.act.signature')}
        action={
          draft.signature
            ? {
                label: t('visits.act.signAgain'),
                onPress: act.openSignaturePad,
              }
            : undefined
        }
      />
      <FieldError
        message={lacksSignature ? t('visits.act.signatureNeeded') : null}
      />
      <SignatureCard
        png={draft.signature?.png}
        hasError={lacksSignature}
        onPress={act.openSignaturePad}
      />
    </StepScreen>
  );
}

export function ActScreen({ route }: ScreenProps<'Act'>) {
  const { visitId } = route.params;
  const draft = useDraft(visitId);
  return (
    <OpenVisitGate visitId={visitId}>
      {draft && <ActEditor draft={draft} />}
    </OpenVisitGate>
  );
}
