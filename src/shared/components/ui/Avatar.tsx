import { View } from 'react-native';

import { getInitials } from '@/shared/utils/text';
import { type Tone, useTheme } from '@/theme';

import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'review', 'info', 'success'];

function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const { tw } = useTheme();
  const tone = getAvatarTone(name);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-${tone}Tint`,
        { width: size, height: size },
      ]}
    >
      <Text
        variant="button"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, size * 0.36), lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
