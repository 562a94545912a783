import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type TabName, TABS_BY_ROLE } from '@/features/workspace';
import { useClaims } from '@/services/workspace/hooks';
import { CountBadge, Icon, type IconName, Text } from '@/shared/components';
import type { TabParamList } from '@/shared/navigation/routes';
import { useTheme } from '@/theme';

import { TAB_SCREENS, useTabBadgeCounts } from './tabScreens';

const TAB_BAR_HEIGHT = 60;
/** Below this window width, five tabs need a smaller label. */
const NARROW_WINDOW_WIDTH = 360;

const TAB_ICONS: Record<TabName, { focused: IconName; unfocused: IconName }> = {
  JobsTab: { focused: 'clipboard-text', unfocused: 'clipboard-text-outline' },
  MyJobsTab: { focused: 'clipboard-text', unfocused: 'clipboard-text-outline' },
  BuildingsTab: {
    focused: 'office-building',
    unfocused: 'office-building-outline',
  },
  MyTableTab: {
    focused: 'office-building',
    unfocused: 'office-building-outline',
  },
  ApprovalsTab: {
    focused: 'check-decagram',
    unfocused: 'check-decagram-outline',
  },
  ScheduleTab: {
    focused: 'calendar-month',
    unfocused: 'calendar-month-outline',
  },
  QuotesTab: { focused: 'file-document', unfocused: 'file-document-outline' },
  NoticesTab: { focused: 'bell', unfocused: 'bell-outline' },
  MoreTab: { focused: 'dots-horizontal', unfocused: 'dots-horizontal' },
};

const Tab = createBottomTabNavigator<TabParamList>();

interface TabIconProps {
  name: TabName;
  isFocused: boolean;
  badgeCount: number;
}

function TabIcon({ name, isFocused, badgeCount }: TabIconProps) {
  const { tw } = useTheme();
  const icons = TAB_ICONS[name];
  return (
    <View>
      <Icon
        name={isFocused ? icons.focused : icons.unfocused}
        size={24}
        color={isFocused ? 'primary' : 'muted'}
      />
      <View style={tw`absolute -top-1 left-4`}>
        <CountBadge count={badgeCount} />
      </View>
    </View>
  );
}

export function HomeTabs() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { role } = useClaims();
  const badgeCounts = useTabBadgeCounts();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="pill"
            color={focused ? 'primary' : 'muted'}
            allowFontScaling={false}
            numberOfLines={1}
            style={tw.style(
              '-mx-2 max-w-20',
              isNarrow ? 'text-[10px]' : 'text-[11px]',
            )}
          >
            {children}
          </Text>
        ),
        tabBarItemStyle: tw`pt-0.5`,
        tabBarStyle: [
          tw`border-t`,
          { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        ],
      }}
    >
      {TABS_BY_ROLE[role].map(name => {
        const label = t(`workspace.tabs.${name}`);
        const count = badgeCounts[name] ?? 0;
        return (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={TAB_SCREENS[name]}
            options={{
              title: label,
              tabBarAccessibilityLabel:
                count > 0
                  ? t('workspace.tabWithCount', { label, count })
                  : label,
              tabBarIcon: ({ focused }) => (
                <TabIcon name={name} isFocused={focused} badgeCount={count} />
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
