import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import type { DecisionSheetState } from '../hooks/useDecisionSheet';
import { ApprovalForm } from './ApprovalForm';
import { RejectionForm } from './RejectionForm';

export function DecisionSheet({ sheet }: { sheet: DecisionSheetState }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { target, isOpen, closeSheet } = sheet;
  const isApproval = target?.decision !== 'reject';
  const Form = isApproval ? ApprovalForm : RejectionForm;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      // A swipe would lose the typed reason.
      isDismissible={isApproval}
      title={t(isApproval ? 'quotes.approval.title' : 'quotes.rejection.title')}
      subtitle={
        target
          ? joinDetails(
              target.job.title,
              formatMoney(target.quote.amount, target.quote.currency),
            )
          : undefined
      }
    >
      {target && <Form target={target} onDone={closeSheet} />}
    </Sheet>
  );
}
