import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '@/services/workspace/hooks';
import { Avatar, Card, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

interface CommentCardProps {
  authorId: string | null;
  text: string;
  createdAt: string;
  pill?: ReactNode;
}

export function CommentCard({
  authorId,
  text,
  createdAt,
  pill,
}: CommentCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDateTime } = useFormat();
  const name =
    useRecord('users', authorId)?.fullName ?? t('notices.unknownActor');
  return (
    <Card style={tw`flex-row gap-3`}>
      <Avatar name={name} size={32} />
      <View style={tw`flex-1 gap-1`}>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}
        >
          <Text variant="label">{name}</Text>
          {pill ?? <Text variant="secondary">{formatDateTime(createdAt)}</Text>}
        </View>
        <Text selectable>{text}</Text>
      </View>
    </Card>
  );
}
