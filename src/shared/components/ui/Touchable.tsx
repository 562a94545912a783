import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 48-point target and pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps) {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        tw`min-h-12 min-w-12`,
        style,
        pressed && tw`opacity-60`,
      ]}
      {...props}
    />
  );
}
