import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedRecord } from '@/services/sync/RecordCache';
import { useCollection } from '@/services/workspace/hooks';

type NamedCollection = 'buildings' | 'departments' | 'templates' | 'users';

function getRecordName(record: CachedRecord<NamedCollection>): string {
  return 'fullName' in record ? record.fullName : record.name;
}

/** Returns a cached collection sorted by name, with "Block 2" before "Block 10". */
export function useSortedRecords<Name extends NamedCollection>(
  name: Name,
): CachedRecord<Name>[] {
  const records = useCollection(name);
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...records.values()].sort((first, second) =>
      collator.compare(getRecordName(first), getRecordName(second)),
    );
  }, [records, language]);
}
