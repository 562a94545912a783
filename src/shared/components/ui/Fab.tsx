import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FabProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'plus' }: FabProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`absolute bottom-4 right-4 min-h-[50px] flex-row items-center gap-2 rounded-full bg-primary px-5`}
    >
      <Icon name={icon} size={20} color="onPrimary" />
      <Text
        variant="button"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
