import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResult } from '@/services/api/endpoints/imports.api';
import { Text } from '@/shared/components';
import { useTheme } from '@/theme';

import { useCountOptions } from '../hooks/useCountOptions';
import type { ImportFlow } from '../hooks/useImport';
import { getPreviewList, isImportable } from '../utils/preview';
import { BuildingChangeCard } from './BuildingChangeCard';
import { EncodingCard } from './EncodingCard';
import { FileRow } from './FileRow';
import { PreviewSummary } from './PreviewSummary';
import { RowErrorCard } from './RowErrorCard';

interface ImportPreviewProps {
  flow: ImportFlow;
  fileName: string;
  preview: ImportResult;
}

export function ImportPreview({ flow, fileName, preview }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const getCountOptions = useCountOptions();
  const { items, omittedCount } = getPreviewList(preview);
  // Otherwise the footer already offers another file.
  const isReplaceable = isImportable(preview) && !flow.isBusy;
  return (
    <FlashList
      data={items}
      contentContainerStyle={tw`px-4 pb-6 pt-3`}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <View style={tw`pt-2.5`}>
          {'cause' in item ? (
            <RowErrorCard error={item} />
          ) : (
            <BuildingChangeCard change={item} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={tw`gap-2.5`}>
          <FileRow
            name={fileName}
            status={t('imports.rowCount', getCountOptions(preview.rowCount))}
            onReplace={isReplaceable ? flow.chooseFile : undefined}
          />
          <EncodingCard
            preview={preview}
            isDisabled={flow.isBusy}
            onChange={flow.reloadPreview}
          />
          <PreviewSummary preview={preview} />
        </View>
      }
      ListFooterComponent={
        omittedCount > 0 ? (
          <Text color="muted" style={tw`pt-4 text-center`}>
            {t('imports.more', getCountOptions(omittedCount))}
          </Text>
        ) : null
      }
    />
  );
}
