import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import type { Week } from '../hooks/useWeek';
import { GridLine } from './GridLine';

interface WeekProps {
  week: Week;
}

export function WeekNavigation({
  week,
  onOpenMenu,
}: WeekProps & { onOpenMenu?(): void }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`-mx-2 -my-1.5 flex-row items-center`}>
      <IconButton
        icon="chevron-left"
        label={t('schedule.previousWeek')}
        onPress={() => week.moveByWeeks(-1)}
      />
      <Touchable
        disabled={week.isCurrent}
        onPress={week.showCurrentWeek}
        style={tw`flex-1 items-center justify-center py-1.5`}
      >
        <Text variant="rowTitle" style={tw`text-center`}>
          {week.label}
        </Text>
        {!week.isCurrent && (
          <Text variant="pill" color="primary">
            {t('schedule.backToThisWeek')}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('schedule.nextWeek')}
        onPress={() => week.moveByWeeks(1)}
      />
      {onOpenMenu && (
        <IconButton
          icon="dots-vertical"
          label={t('common.moreActions')}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

/** Hidden from screen readers, since each cell names its own date. */
export function WeekdayHeader({ week }: WeekProps) {
  const { tw } = useTheme();
  const { formatDateWith } = useFormat();
  return (
    <View
      aria-hidden
      style={tw`rounded-t-card border-x border-t border-border bg-surface pt-2`}
    >
      <GridLine>
        {week.dates.map(date => {
          const isToday = date === week.today;
          const color = isToday ? 'onPrimary' : 'muted';
          return (
            <View
              key={date}
              style={tw.style(
                'm-0.5 flex-1 items-center rounded-lg py-1',
                isToday && 'bg-primary',
              )}
            >
              <Text
                variant="caption"
                color={color}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {formatDateWith(date, { weekday: 'short' }).slice(0, 2)}
              </Text>
              <Text
                variant="label"
                color={color}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={tw`font-bold`}
              >
                {formatDateWith(date, { day: 'numeric' })}
              </Text>
            </View>
          );
        })}
      </GridLine>
    </View>
  );
}
