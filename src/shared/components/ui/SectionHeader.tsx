import { View } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  action?: TextButtonProps;
}

export function SectionHeader({ title, color, action }: SectionHeaderProps) {
  const { tw } = useTheme();
  return (
    <View
      style={tw`min-h-7 flex-row flex-wrap content-center items-center justify-between gap-x-3`}
    >
      <Text role="heading" variant="section" color={color} style={tw`shrink`}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
