import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { RemindersProvider } from '@/features/reminders';
import { LocaleProvider } from '@/i18n';
import { DeviceProvider } from '@/services/device/DeviceContext';
import type { DeviceServices } from '@/services/device/types';
import { SessionProvider } from '@/services/session/SessionProvider';
import { ToastProvider } from '@/shared/components';
import { useTheme } from '@/theme';

import { IncomingLinkProvider } from '../navigation/IncomingLinks';

interface RootProvidersProps {
  device: DeviceServices;
  apiUrl: string;
  children: ReactNode;
}

export function RootProviders({
  device,
  apiUrl,
  children,
}: RootProvidersProps) {
  const { tw, scheme } = useTheme();
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      {/* The default for a view with no header. A screen's own overrides it. */}
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider device={device}>
          <LocaleProvider phoneLocale={device.locale} storage={device.storage}>
            <SessionProvider apiUrl={apiUrl}>
              <RemindersProvider>
                <IncomingLinkProvider>
                  <ToastProvider>{children}</ToastProvider>
                </IncomingLinkProvider>
              </RemindersProvider>
            </SessionProvider>
          </LocaleProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
