import {
  Platform,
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
export function Touchable({
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  const { tw } = useTheme();
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [
        tw`min-h-12 min-w-12`,
        style,
        pressed && tw`opacity-60`,
      ]}
      {...props}
    />
  );
}
