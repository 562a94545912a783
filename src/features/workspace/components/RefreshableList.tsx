import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import type { OutboxItem } from '@/services/outbox/types';
import { useTheme } from '@/theme';

import { UnsentRecordRow } from './UnsentRecordRow';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
> {
  /** Scrolls with the rows, and stays visible when there are none. */
  header?: ReactElement | null;
  /** Creations from `useUnsentItems`, which appear above the rows. */
  unsentItems?: readonly OutboxItem[];
  /** The rows join each other and the toolbar with no gap, as in a table. */
  isContinuous?: boolean;
  /** An `EmptyState` or a `NoResultsState`. False when `unsentItems` fill the list. */
  empty: ReactElement | false;
}

interface RefreshableListProps<Item>
  extends
    ListProps<Item>,
    Pick<
      FlashListProps<Item>,
      'data' | 'onEndReached' | 'ListFooterComponent'
    > {
  onRefresh(): Promise<unknown>;
}

function RowGap() {
  const { tw } = useTheme();
  return <View style={tw`h-2.5`} />;
}

export function RefreshableList<Item>({
  header,
  unsentItems = [],
  empty,
  isContinuous = false,
  onRefresh,
  ...listProps
}: RefreshableListProps<Item>) {
  const { tw, colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      {...listProps}
      ListHeaderComponent={
        header || unsentItems.length > 0 ? (
          <View
            style={tw.style(
              'gap-2.5 pb-2.5',
              isContinuous && 'border-x border-border bg-surface px-2.5 pt-2.5',
            )}
          >
            {header}
            {unsentItems.map(item => (
              <UnsentRecordRow key={item.id} item={item} />
            ))}
          </View>
        ) : null
      }
      ListEmptyComponent={empty || null}
      ItemSeparatorComponent={isContinuous ? undefined : RowGap}
      // The bottom padding lets the last row scroll clear of a floating button.
      contentContainerStyle={tw.style(
        'grow px-4 pb-20',
        !isContinuous && 'pt-3',
      )}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
