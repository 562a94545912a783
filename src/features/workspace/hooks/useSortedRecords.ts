import { useTranslation } from 'react-i18next';

import type { CachedRecord } from '@/services/sync/RecordCache';
import { useCollection } from '@/services/workspace/hooks';
import { memoizeSelector } from '@/shared/utils';

type NamedCollection = 'buildings' | 'departments' | 'templates' | 'users';

function getRecordName(record: CachedRecord<NamedCollection>): string {
  return 'fullName' in record ? record.fullName : record.name;
}

const sortRecords = memoizeSelector(
  <Item extends CachedRecord<NamedCollection>>(
    records: ReadonlyMap<string, Item>,
    language: string,
  ): readonly Item[] => {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...records.values()].sort((first, second) =>
      collator.compare(getRecordName(first), getRecordName(second)),
    );
  },
);

/** Returns a cached collection sorted by name, with "Block 2" before "Block 10". */
export function useSortedRecords<Name extends NamedCollection>(
  name: Name,
): readonly CachedRecord<Name>[] {
  const { language } = useTranslation().i18n;
  return sortRecords(useCollection(name), language);
}
