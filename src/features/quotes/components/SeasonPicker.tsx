import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Season, SEASONS } from '@/features/jobs';
import {
  Icon,
  type IconName,
  IconTile,
  Text,
  Touchable,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { type Tone, useTheme } from '@/theme';

const SEASON_APPEARANCE: Record<Season, { icon: IconName; tone: Tone }> = {
  spring: { icon: 'flower', tone: 'success' },
  summer: { icon: 'white-balance-sunny', tone: 'warning' },
  autumn: { icon: 'leaf-maple', tone: 'danger' },
  winter: { icon: 'snowflake', tone: 'info' },
};

interface SeasonPickerProps {
  value: Season | '';
  getDeadline(season: Season): string;
  onChange(season: Season): void;
}

export function SeasonPicker({
  value,
  getDeadline,
  onChange,
}: SeasonPickerProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  return (
    <View
      role="radiogroup"
      aria-label={t('jobs.fields.season')}
      style={tw`flex-row flex-wrap gap-2`}
    >
      {SEASONS.map(season => (
        <Touchable
          key={season}
          role="radio"
          aria-checked={season === value}
          onPress={() => onChange(season)}
          style={tw.style(
            'grow basis-[40%] rounded-card',
            season === value
              ? 'border-2 border-primary bg-primaryTint p-[13px]'
              : 'border border-border bg-surface p-3.5',
          )}
        >
          <View style={tw`mb-2 flex-row items-center justify-between`}>
            <IconTile {...SEASON_APPEARANCE[season]} />
            {season === value && (
              <Icon name="check-circle" size={22} color="primary" />
            )}
          </View>
          <Text variant="rowTitle">{t(`jobs.seasons.${season}`)}</Text>
          <Text variant="secondary">
            {t('quotes.approval.seasonDeadline', {
              date: formatDate(getDeadline(season)),
            })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
