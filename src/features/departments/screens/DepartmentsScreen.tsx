import { useTranslation } from 'react-i18next';

import {
  CachedList,
  QueuedPill,
  StackScreen,
  useUnsentItems,
} from '@/features/workspace';
import { EmptyState, ListRow, RowGroup, Sheet } from '@/shared/components';

import { DepartmentForm } from '../components/DepartmentForm';
import { useDepartmentList } from '../hooks/useDepartmentList';

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const { departments, memberCounts, selectedDepartment, sheet, openForm } =
    useDepartmentList();
  const unsentItems = useUnsentItems('createDepartment');
  const createAction = {
    label: t('departments.createTitle'),
    onPress: () => openForm(),
  };
  return (
    <StackScreen
      title={t('departments.title')}
      isScrollable={false}
      fab={
        departments.length + unsentItems.length > 0 ? createAction : undefined
      }
    >
      <CachedList
        unsentItems={unsentItems}
        data={departments}
        extraData={memberCounts}
        keyExtractor={department => department.id}
        renderItem={({ item }) => (
          <RowGroup>
            <ListRow
              icon="account-group-outline"
              title={item.name}
              subtitle={t('departments.memberCount', {
                count: memberCounts.get(item.id) ?? 0,
              })}
              trailing={<QueuedPill recordId={item.id} />}
              onPress={() => openForm(item)}
            />
          </RowGroup>
        )}
        empty={
          unsentItems.length === 0 && (
            <EmptyState
              icon="account-group-outline"
              title={t('departments.emptyTitle')}
              message={t('departments.emptyMessage')}
              action={createAction}
            />
          )
        }
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isDismissible={false}
        title={t(
          selectedDepartment
            ? 'departments.editTitle'
            : 'departments.createTitle',
        )}
      >
        <DepartmentForm
          department={selectedDepartment}
          hasMembers={memberCounts.has(selectedDepartment?.id ?? '')}
          onClose={sheet.close}
        />
      </Sheet>
    </StackScreen>
  );
}
