import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type SharedDownload, useShareDownload } from '@/features/media';
import {
  FieldError,
  Icon,
  type IconName,
  ListRow,
  ProgressBar,
} from '@/shared/components';
import { type Tone, useTheme } from '@/theme';

import { useReportFormat } from '../hooks/useReportFormat';

interface ExportRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  download: SharedDownload;
  /** An estimate, since the server writes the file while sending it. */
  expectedByteCount?: number;
}

export function ExportRow({
  subtitle,
  download,
  expectedByteCount,
  ...rowProps
}: ExportRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSize } = useReportFormat();
  const { shareDownload, isBusy, receivedByteCount, error } =
    useShareDownload();
  const totalByteCount =
    expectedByteCount && Math.max(expectedByteCount, receivedByteCount);

  function describeProgress(): string {
    if (receivedByteCount === 0) {
      return t('reports.exports.preparing');
    }
    const size = formatSize(receivedByteCount);
    return totalByteCount
      ? t('reports.exports.receivedOfTotal', {
          size,
          total: formatSize(totalByteCount),
        })
      : t('reports.exports.received', { size });
  }

  return (
    <ListRow
      {...rowProps}
      subtitle={isBusy ? describeProgress() : subtitle}
      hasChevron={false}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-variant-outline" size={20} color="primary" />
        )
      }
      onPress={() => shareDownload(download)}
    >
      {isBusy && totalByteCount ? (
        <ProgressBar
          label={rowProps.title}
          progress={receivedByteCount / totalByteCount}
        />
      ) : (
        error && <FieldError message={error} />
      )}
    </ListRow>
  );
}
