import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ErrorState, SkeletonList } from '@/shared/components';
import { useTheme } from '@/theme';

import type { ImportFlow } from '../hooks/useImport';
import { CountSummary } from './CountSummary';
import { FileRow } from './FileRow';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';

export function ImportContent({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { file, result, previewError } = flow;

  if (!file) {
    return <ImportGuide />;
  }
  if (result?.dryRun) {
    return <ImportPreview flow={flow} fileName={file.name} preview={result} />;
  }
  if (result) {
    return (
      <View>
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('imports.done.title')}
          message={t('imports.done.message')}
        />
        <CountSummary result={result} />
      </View>
    );
  }
  if (!previewError) {
    return (
      <View style={tw`gap-2.5`}>
        <FileRow name={file.name} />
        <SkeletonList rowCount={4} />
      </View>
    );
  }
  return (
    <>
      <FileRow name={file.name} />
      {flow.isFileRefused ? (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('imports.unreadable')}
          message={previewError}
        />
      ) : (
        <ErrorState
          message={previewError}
          onRetry={() => flow.reloadPreview()}
        />
      )}
    </>
  );
}
