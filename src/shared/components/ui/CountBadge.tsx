import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

/** Decorative: the parent control's label must include the count. */
export function CountBadge({ count }: { count: number }) {
  const { tw } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={tw`h-[18px] min-w-[18px] items-center justify-center rounded-full bg-badge px-1`}
    >
      <Text
        variant="pill"
        color="onBadge"
        allowFontScaling={false}
        style={tw`text-[11px] font-bold`}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}
