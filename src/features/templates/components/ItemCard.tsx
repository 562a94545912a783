import { useTranslation } from 'react-i18next';

import { useMeterFormat } from '@/features/meters';
import {
  Card,
  IconButton,
  Pill,
  PillRow,
  Text,
  Touchable,
} from '@/shared/components';
import { useTheme } from '@/theme';

import type { ItemRow } from '../utils/itemRows';

interface ItemCardProps {
  row: ItemRow;
  onPress(): void;
  onMove(toIndex: number): void;
}

export function ItemCard({ row, onPress, onMove }: ItemCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { text, needsReading, unit, cumulative } = row.item;
  const rangeText = useMeterFormat().formatRange(row.item);
  const moves = [
    { direction: 'up', toIndex: row.previousIndex },
    { direction: 'down', toIndex: row.nextIndex },
  ] as const;
  return (
    <Card style={tw`mb-2 flex-row items-center p-0`}>
      <Touchable
        aria-label={t('templates.item.editNamed', { text })}
        onPress={onPress}
        style={tw`flex-1 justify-center gap-1.5 py-3 pl-3.5`}
      >
        <Text variant="label">{text}</Text>
        {needsReading && (
          <PillRow>
            <Pill label={t('templates.item.reading', { unit })} tone="info" />
            {cumulative && <Pill label={t('templates.item.cumulativePill')} />}
            {rangeText !== null && <Pill label={rangeText} />}
          </PillRow>
        )}
      </Touchable>
      {moves.map(({ direction, toIndex }) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          color="muted"
          label={t(`templates.item.move.${direction}`, { text })}
          isDisabled={toIndex === undefined}
          onPress={() => onMove(toIndex ?? row.index)}
        />
      ))}
    </Card>
  );
}
