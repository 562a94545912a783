import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';
import { useGoBack } from '@/shared/navigation/useGoBack';

import { useCountOptions } from '../hooks/useCountOptions';
import type { ImportFlow } from '../hooks/useImport';
import { getChangedBuildingCount, isImportable } from '../utils/preview';

export function ImportFooter({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const getCountOptions = useCountOptions();
  const { file, result, isBusy, isOffline } = flow;

  if (result && !result.dryRun) {
    return <Button label={t('common.done')} onPress={goBack} />;
  }
  const chooseLabel = t(
    file ? 'imports.chooseAnotherFile' : 'imports.chooseFile',
  );
  const action =
    result && isImportable(result)
      ? {
          label: t(
            'imports.submit',
            getCountOptions(getChangedBuildingCount(result)),
          ),
          onPress: flow.submit,
        }
      : {
          label: flow.isChecking ? t('imports.checking') : chooseLabel,
          onPress: flow.chooseFile,
        };
  return <Button {...action} isBusy={isBusy} isDisabled={isOffline} />;
}
