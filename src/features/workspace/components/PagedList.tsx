import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineMessage, SkeletonList } from '@/shared/components';
import { useTheme } from '@/theme';

import { getErrorMessage } from '../utils/errorMessages';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { type ListProps, RefreshableList } from './RefreshableList';

interface PagedListProps<Item> extends ListProps<Item> {
  /** The result of `usePagedList`. */
  query: UseInfiniteQueryResult<Item[]>;
}

/** A list that the API serves in pages. */
export function PagedList<Item>({
  query,
  empty,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { tw } = useTheme();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <RefreshableList
      {...listProps}
      data={query.data ?? []}
      empty={
        query.isSuccess ? (
          empty
        ) : (
          <LoadingPlaceholder
            error={query.error}
            onRetry={() => query.refetch()}
          />
        )
      }
      onRefresh={() => query.refetch()}
      onEndReached={loadNextPage}
      ListFooterComponent={
        <View style={tw`pt-2.5`}>
          {query.isFetchingNextPage ? (
            <SkeletonList rowCount={1} />
          ) : (
            <InlineMessage
              message={
                query.isFetchNextPageError ? getErrorMessage(query.error) : null
              }
              action={{ label: t('common.retry'), onPress: loadNextPage }}
            />
          )}
        </View>
      }
    />
  );
}
