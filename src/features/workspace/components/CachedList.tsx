import { useWorkspace } from '@/services/workspace/hooks';

import { CacheGate } from './CacheGate';
import { type ListProps, RefreshableList } from './RefreshableList';

interface CachedListProps<Item> extends ListProps<Item> {
  data: readonly Item[];
}

/** A list of cached records. Pulling it down syncs. */
export function CachedList<Item>({
  empty,
  ...listProps
}: CachedListProps<Item>) {
  const workspace = useWorkspace();
  return (
    <RefreshableList
      {...listProps}
      empty={<CacheGate>{empty}</CacheGate>}
      onRefresh={() => workspace.refresh()}
    />
  );
}
