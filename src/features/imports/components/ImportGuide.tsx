import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useShareDownload } from '@/features/media';
import { useLocale } from '@/i18n';
import { createTemplateRequest } from '@/services/api/endpoints/imports.api';
import { limits } from '@/services/api/generated/limits';
import {
  Icon,
  IconTile,
  InlineMessage,
  ListRow,
  Pill,
  PillRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { getKindNames } from '../utils/preview';

const COLUMN_GROUPS = [
  { name: 'building', icon: 'office-building-outline', tone: 'primary' },
  { name: 'notes', icon: 'note-text-outline', tone: 'neutral' },
  { name: 'equipment', icon: 'pump', tone: 'info' },
] as const;

function TemplateRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useLocale();
  const { shareDownload, isBusy, error } = useShareDownload();
  return (
    <>
      <InlineMessage message={error} />
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={t('imports.template.title')}
          subtitle={t('imports.template.hint')}
          hasChevron={false}
          trailing={
            isBusy ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="share-variant-outline" color="primary" />
            )
          }
          onPress={() =>
            shareDownload({
              ...createTemplateRequest(language),
              name: `${t('imports.template.fileName')}.xlsx`,
            })
          }
        />
      </RowGroup>
    </>
  );
}

export function ImportGuide() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatCount } = useFormat();
  return (
    <>
      <View style={tw`items-center gap-1.5 py-3`}>
        <IconTile icon="table-arrow-down" size={64} />
        <Text role="heading" variant="heading" style={tw`mt-2 text-center`}>
          {t('imports.guide.title')}
        </Text>
        <Text color="muted" style={tw`text-center`}>
          {t('imports.guide.message', {
            rowLimit: formatCount(limits.maxImportRows),
          })}
        </Text>
      </View>
      <SectionHeader title={t('imports.guide.columns')} />
      <RowGroup>
        {COLUMN_GROUPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`imports.guide.${name}.title`)}
            subtitle={t(`imports.guide.${name}.hint`, {
              kinds: getKindNames(),
            })}
          >
            {name === 'building' && (
              <PillRow>
                <Pill label={t('imports.guide.required')} tone="primary" />
              </PillRow>
            )}
          </ListRow>
        ))}
      </RowGroup>
      <TemplateRow />
    </>
  );
}
