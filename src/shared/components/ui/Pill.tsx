import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { tw } = useTheme();
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 rounded-card bg-${tone}Tint px-2.5 py-[3px]`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="pill" color={tone} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-1.5`}>{children}</View>
  );
}
