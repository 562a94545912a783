import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import {
  ForgotPasswordScreen,
  PasswordCodeScreen,
  SignInScreen,
} from '@/features/auth';
import { InterruptedVisitOpener } from '@/features/visits';
import { ConfirmProvider } from '@/shared/components';
import { useTheme } from '@/theme';

import { IncomingLinkOpener } from './IncomingLinks';
import { linking } from './linking';
import { signedInScreens, Stack } from './stackScreens';

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.badge,
      },
    }),
    [colors, scheme],
  );
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      <ConfirmProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isSignedIn ? (
            signedInScreens
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen
                name="ForgotPassword"
                component={ForgotPasswordScreen}
              />
              <Stack.Screen
                name="PasswordCode"
                component={PasswordCodeScreen}
              />
            </>
          )}
        </Stack.Navigator>
      </ConfirmProvider>
      {isSignedIn && isReady && (
        <>
          <InterruptedVisitOpener />
          <IncomingLinkOpener />
        </>
      )}
    </NavigationContainer>
  );
}
