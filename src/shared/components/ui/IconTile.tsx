import { View } from 'react-native';

import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center bg-${tone}Tint`,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}
