import { View } from 'react-native';

import { type IconName, IconTile, Text } from '@/shared/components';
import { useTheme } from '@/theme';

interface ScreenIntroductionProps {
  icon: IconName;
  message: string;
}

export function ScreenIntroduction({ icon, message }: ScreenIntroductionProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3 pb-2 pt-1`}>
      <IconTile icon={icon} tone="primary" size={48} />
      <Text style={tw`flex-1`}>{message}</Text>
    </View>
  );
}
