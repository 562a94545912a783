import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '@/services/workspace/hooks';
import { Avatar, IconTile, Text, Touchable } from '@/shared/components';
import { useTheme } from '@/theme';

const AVATAR_SIZE = 24;

export function AssigneeName({ userId }: { userId: string | null }) {
  const { tw } = useTheme();
  const user = useRecord('users', userId);
  return user ? (
    <View style={tw`max-w-full flex-row items-center gap-1.5`}>
      <Avatar name={user.fullName} size={AVATAR_SIZE} />
      <Text variant="secondaryStrong" style={tw`shrink`}>
        {user.fullName}
      </Text>
    </View>
  ) : null;
}

interface AssignButtonProps {
  jobTitle: string;
  onPress(): void;
}

export function AssignButton({ jobTitle, onPress }: AssignButtonProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={t('jobs.assignJob', { title: jobTitle })}
      onPress={onPress}
      style={tw`-my-3 flex-row items-center gap-1.5 pr-3`}
    >
      <IconTile icon="account-plus" tone="warning" size={AVATAR_SIZE} />
      <Text variant="secondaryStrong" color="warning">
        {t('jobs.assign')}
      </Text>
    </Touchable>
  );
}
