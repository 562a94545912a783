import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useClaims,
  useCurrentUser,
  useRecord,
} from '@/services/workspace/hooks';
import { Avatar, ListRow, Pill, PillRow, RowGroup } from '@/shared/components';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useClaims();
  const user = useCurrentUser();
  const department = useRecord('departments', user?.departmentId);
  if (!user) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.fullName} size={52} />}
        title={user.fullName}
        subtitle={user.email}
        onPress={() => navigation.navigate('Profile')}
      >
        <PillRow>
          <Pill label={t(`common.roles.${role}`)} tone="primary" />
          {department && <Pill label={department.name} />}
        </PillRow>
      </ListRow>
    </RowGroup>
  );
}
