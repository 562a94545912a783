import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingRecordScreen, StackScreen } from '@/features/workspace';
import {
  useCompany,
  useCurrentUser,
  useRecord,
} from '@/services/workspace/hooks';
import {
  Avatar,
  Button,
  DetailRow,
  ListRow,
  RowGroup,
  Text,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useTheme } from '@/theme';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const user = useCurrentUser();
  const company = useCompany();
  const department = useRecord('departments', user?.departmentId);
  if (!user) {
    return <MissingRecordScreen title={t('users.profile.title')} />;
  }
  const isAdmin = user.role === 'admin';
  return (
    <StackScreen
      title={t('users.profile.title')}
      footer={
        isAdmin && (
          <Button
            label={t('common.edit')}
            icon="pencil-outline"
            variant="secondary"
            onPress={() => navigation.navigate('UserForm', { userId: user.id })}
          />
        )
      }
    >
      <View style={tw`items-center gap-2 py-3`}>
        <Avatar name={user.fullName} size={80} />
        <Text role="heading" variant="title" style={tw`max-w-full text-center`}>
          {user.fullName}
        </Text>
      </View>
      <RowGroup>
        {user.email ? (
          <DetailRow label={t('users.form.email')} value={user.email} />
        ) : null}
        <DetailRow
          label={t('users.form.role')}
          value={t(`common.roles.${user.role}`)}
        />
        {department && (
          <DetailRow
            label={t('users.form.department')}
            value={department.name}
          />
        )}
        {company && (
          <DetailRow label={t('users.profile.company')} value={company.name} />
        )}
      </RowGroup>
      {!isAdmin && (
        <Text variant="secondary">{t('users.profile.editHint')}</Text>
      )}
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t('users.password.changeTitle')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
    </StackScreen>
  );
}
