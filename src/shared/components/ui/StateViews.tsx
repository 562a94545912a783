import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useGoBack } from '@/shared/navigation/useGoBack';
import { type Tone, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center px-6 py-4`}>
      <IconTile icon={icon} tone={tone} size={80} />
      <Text
        role="heading"
        variant="heading"
        style={tw`mt-4 max-w-full text-center`}
      >
        {title}
      </Text>
      <Text color="muted" style={tw`mt-1.5 max-w-full text-center`}>
        {message}
      </Text>
      {action && <Button style={tw`mt-5 max-w-full px-6`} {...action} />}
      {secondaryAction && (
        <Button
          variant="plain"
          style={tw`mt-2 max-w-full`}
          {...secondaryAction}
        />
      )}
    </View>
  );
}

interface NoResultsStateProps {
  query: string;
  onClear(): void;
}

export function NoResultsState({ query, onClear }: NoResultsStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message', { query: query.trim() })}
      action={{
        label: t('common.clearSearch'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  /** A missing connection is expected, so it takes the offline banner's look. */
  isOffline?: boolean;
  onRetry(): unknown;
}

export function ErrorState({
  title,
  message,
  isOffline,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={
        title ?? t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')
      }
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function RecordGoneState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="file-hidden"
      tone="neutral"
      title={t('common.recordGone.title')}
      message={message ?? t('common.recordGone.message')}
      action={{
        label: t('common.recordGone.action'),
        variant: 'secondary',
        onPress: goBack,
      }}
    />
  );
}
