import { View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CountTileProps {
  label: string;
  count: number;
  onPress?(): void;
}

/** A number on the brand header. */
export function CountTile({ label, count, onPress }: CountTileProps) {
  const { tw } = useTheme();
  const style = tw`flex-1 rounded-control bg-headerTile py-2 pl-3 pr-1`;
  const content = (
    <>
      <Text
        variant="heading"
        color="onHeader"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={tw`text-[20px]`}
      >
        {count}
      </Text>
      <Text
        variant="secondary"
        color="onHeaderMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${count} ${label}`} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
