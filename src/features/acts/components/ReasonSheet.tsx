import { useTranslation } from 'react-i18next';

import { Button, InlineMessage, Sheet, TextField } from '@/shared/components';

import type { ActDecisionState } from '../hooks/useActDecision';

export function ReasonSheet({ decision }: { decision: ActDecisionState }) {
  const { t } = useTranslation();
  const textKey = `acts.reasonSheet.${decision.negativeDecision}` as const;
  return (
    <Sheet
      isOpen={decision.isSheetOpen}
      onClose={decision.handleSheetClose}
      isDismissible={!decision.isBusy}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.subtitle`)}
    >
      <TextField
        control={decision.control}
        name="reason"
        label={t('acts.reason')}
        multiline
      />
      <InlineMessage message={decision.error} />
      <Button
        label={t(`${textKey}.confirm`)}
        variant="dangerFilled"
        onPress={() => decision.submitReason()}
      />
    </Sheet>
  );
}
