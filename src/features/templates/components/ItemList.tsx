import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, SectionHeader } from '@/shared/components';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import {
  buildEditorRows,
  type EditorRow,
  getRowKey,
  moveItem,
} from '../utils/itemRows';
import type { ItemValues } from '../utils/templateForm';
import { ItemCard } from './ItemCard';

interface ItemListProps {
  items: ItemValues[];
  header: ReactElement;
  onChange(items: ItemValues[]): void;
  onOpenItem(item: ItemValues, index: number): void;
}

export function ItemList({
  items,
  header,
  onChange,
  onOpenItem,
}: ItemListProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const rows = useMemo(() => buildEditorRows(items), [items]);

  function renderRow(row: EditorRow): ReactElement {
    return row.type === 'header' ? (
      <View style={tw`pb-1 pt-2`}>
        <SectionHeader
          title={joinDetails(
            t(`common.equipmentKinds.${row.kind}`),
            t('templates.itemCount', { count: row.itemCount }),
          )}
        />
      </View>
    ) : (
      <ItemCard
        row={row}
        onPress={() => onOpenItem(row.item, row.index)}
        onMove={toIndex => onChange(moveItem(items, row.index, toIndex))}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="format-list-checks"
          title={t('templates.form.emptyTitle')}
          message={t('templates.form.emptyMessage')}
        />
      }
      contentContainerStyle={tw`grow px-4 pb-4 pt-3`}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
