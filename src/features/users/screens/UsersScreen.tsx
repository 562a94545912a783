import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList, QueuedPill, StackScreen } from '@/features/workspace';
import type { User } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import {
  Avatar,
  ListRow,
  NoResultsState,
  Pill,
  PillRow,
  RowGroup,
  SearchField,
} from '@/shared/components';

import { useUserList } from '../hooks/useUserList';

const UserRow = memo(function UserRowContent({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const department = useRecord('departments', user.departmentId);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.fullName} />}
        title={user.fullName}
        subtitle={user.email}
        onPress={() => navigation.navigate('UserForm', { userId: user.id })}
      >
        <PillRow>
          <Pill label={t(`common.roles.${user.role}`)} tone="primary" />
          {department && <Pill label={department.name} />}
          {!user.active && <Pill label={t('users.disabled')} tone="danger" />}
          {user.active && !user.hasPassword && (
            <Pill label={t('users.invitation.pending')} tone="warning" />
          )}
          <QueuedPill recordId={user.id} />
        </PillRow>
      </ListRow>
    </RowGroup>
  );
});

export function UsersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { users, query, setQuery } = useUserList();
  return (
    <StackScreen
      title={t('users.title')}
      isScrollable={false}
      toolbar={
        <SearchField
          label={t('users.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
      fab={{
        label: t('users.form.createTitle'),
        onPress: () => navigation.navigate('UserForm'),
      }}
    >
      <CachedList
        data={users}
        keyExtractor={user => user.id}
        renderItem={({ item }) => <UserRow user={item} />}
        empty={<NoResultsState query={query} onClear={() => setQuery('')} />}
      />
    </StackScreen>
  );
}
