import { useTranslation } from 'react-i18next';

import { Button } from '../ui';
import { type ConfirmOptions, useConfirm } from './ConfirmProvider';

interface RemoveButtonProps extends Pick<ConfirmOptions, 'title' | 'message'> {
  label: string;
  onRemove(): void;
}

/** Calls `onRemove` after a confirmation with `title` and `message`. */
export function RemoveButton({
  label,
  onRemove,
  ...question
}: RemoveButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const confirmLabel = t('common.remove');
    if (await confirm({ ...question, confirmLabel, isDestructive: true })) {
      onRemove();
    }
  }

  return <Button label={label} variant="danger" onPress={confirmRemoval} />;
}
