import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, InlineMessage } from '@/shared/components';

import type { ActDecisionState } from '../hooks/useActDecision';

export function DecisionFooter({ decision }: { decision: ActDecisionState }) {
  const { t } = useTranslation();
  if (decision.queuedDecision) {
    return (
      <InlineMessage
        tone="warning"
        icon="cloud-upload-outline"
        message={t(`acts.queuedDecisions.${decision.queuedDecision}`)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={t(`acts.decisions.${decision.negativeDecision}`)}
        variant="danger"
        isDisabled={decision.isBusy}
        onPress={decision.openSheet}
      />
      <Button
        label={t('acts.decisions.approve')}
        icon="check"
        onPress={decision.approveAct}
      />
    </ButtonRow>
  );
}
