import { RecordGoneState } from '@/shared/components';

import { CacheGate } from './CacheGate';
import { StackScreen } from './StackScreen';

/** Stands in for a screen whose record is not in the cache, yet or any more. */
export function MissingRecordScreen({ title }: { title: string }) {
  return (
    <StackScreen title={title}>
      <CacheGate>
        <RecordGoneState />
      </CacheGate>
    </StackScreen>
  );
}
