import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getInitials } from '@/shared/utils/text';
import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import {
  CountBadge,
  CountTile,
  type CountTileProps,
  Icon,
  type IconAction,
  Text,
  Touchable,
} from '../ui';

export interface BrandHeaderAction extends IconAction {
  badgeCount?: number;
}

interface BrandHeaderProps {
  title: string;
  subtitle: string;
  /** The name whose initials fill the tile. If empty, the tile shows the logo. */
  ownerName: string;
  actions: BrandHeaderAction[];
  counts?: CountTileProps[];
}

const TILE_CLASSES =
  'h-11 w-11 items-center justify-center rounded-control bg-headerTile';

export function BrandHeader({
  title,
  subtitle,
  ownerName,
  actions,
  counts,
}: BrandHeaderProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`bg-header`, { paddingTop: insets.top }]}>
      <View style={tw`gap-3 px-4 pb-4 pt-3`}>
        <View style={tw`flex-row items-center gap-1`}>
          <View aria-hidden style={tw.style(TILE_CLASSES)}>
            {ownerName ? (
              <Text
                variant="label"
                color="onHeader"
                allowFontScaling={false}
                style={tw`font-bold`}
              >
                {getInitials(ownerName)}
              </Text>
            ) : (
              <Icon name="pipe-valve" color="onHeader" />
            )}
          </View>
          <View style={tw`ml-2 flex-1`}>
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {title}
            </Text>
            <Text
              variant="secondary"
              color="onHeaderMuted"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {subtitle}
            </Text>
          </View>
          {actions.map(action => (
            <Touchable
              key={action.icon}
              aria-label={action.label}
              onPress={() => action.onPress()}
              style={tw`items-end justify-center`}
            >
              <View style={tw.style(TILE_CLASSES)}>
                <Icon name={action.icon} color="onHeader" />
              </View>
              <View style={tw`absolute -right-1 -top-0.5`}>
                <CountBadge count={action.badgeCount ?? 0} />
              </View>
            </Touchable>
          ))}
        </View>
        {counts && (
          <View style={tw`flex-row gap-2`}>
            {counts.map(count => (
              <CountTile key={count.label} {...count} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
