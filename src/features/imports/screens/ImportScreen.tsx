import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import { InlineMessage } from '@/shared/components';

import { ImportContent } from '../components/ImportContent';
import { ImportFooter } from '../components/ImportFooter';
import { useImport } from '../hooks/useImport';

export function ImportScreen() {
  const { t } = useTranslation();
  const flow = useImport();
  const isFinished = flow.result?.dryRun === false;
  return (
    <StackScreen
      title={t('imports.title')}
      isScrollable={!flow.result?.dryRun}
      toolbar={
        flow.isOffline &&
        !isFinished && (
          <InlineMessage
            tone="warning"
            message={t('imports.needsConnection')}
          />
        )
      }
      error={flow.actionError}
      footer={<ImportFooter flow={flow} />}
    >
      <ImportContent flow={flow} />
    </StackScreen>
  );
}
