import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup } from '@/shared/components';

const SHORTCUTS = [
  { filter: 'conflict', icon: 'alert-outline', color: 'danger' },
  { filter: 'overdue', icon: 'clock-alert-outline', color: 'danger' },
  { filter: 'noTime', icon: 'inbox-outline', color: 'primary' },
] as const;

interface JobShortcutsProps {
  counts: Record<(typeof SHORTCUTS)[number]['filter'], number>;
}

/** Leads to the jobs that no period shows. */
export function JobShortcuts({ counts }: JobShortcutsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {SHORTCUTS.filter(({ filter }) => counts[filter] > 0).map(
        ({ filter, icon, color }) => (
          <ListRow
            key={filter}
            title={t(`jobs.shortcuts.${filter}`, { count: counts[filter] })}
            leading={<Icon name={icon} color={color} />}
            onPress={() => navigation.navigate('JobList', { filter })}
          />
        ),
      )}
    </RowGroup>
  );
}
