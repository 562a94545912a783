import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, InlineMessage } from '../ui';

interface SheetActionsProps {
  submitLabel: string;
  onSubmit(): unknown;
  onCancel(): void;
  isBusy?: boolean;
  error?: string | null;
}

/** The error and the buttons that end a form in a sheet. */
export function SheetActions({
  submitLabel,
  onSubmit,
  onCancel,
  isBusy,
  error,
}: SheetActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <InlineMessage message={error} />
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
        <Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />
      </ButtonRow>
    </>
  );
}
