import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

interface InlineMessageProps {
  /** Nothing is rendered without one. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function InlineMessage({
  message,
  title,
  tone = 'danger',
  icon,
  action,
}: InlineMessageProps) {
  const { tw } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);
  if (!message) {
    return null;
  }
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={tw`flex-row gap-2 rounded-control bg-${tone}Tint px-3 py-2.5`}
    >
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-outline'}
        size={18}
        color={tone}
      />
      <View style={tw`flex-1`}>
        {title ? (
          <Text variant="label" color={tone} style={tw`text-[14px]`}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={tone} style={tw`text-[14px]`}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={tw`-mb-2.5 justify-center self-start py-2.5`}
          >
            <Text
              variant="label"
              color={tone}
              style={tw`text-[14px] underline`}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
