import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmailField,
  InlineMessage,
  PasswordField,
  ScreenFrame,
  Text,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useTheme } from '@/theme';

import { BrandHero } from '../components/BrandHero';
import { LanguageSegments } from '../components/LanguageSegments';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { form, isBusy, error, signedOutMessage, signIn } = useSignInForm();
  const scrollRef = useRef<ScrollView>(null);
  const formTopRef = useRef(0);

  useEffect(() => {
    // The hero leaves no room for both fields and the button above a keyboard.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: formTopRef.current }),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScreenFrame hasDarkHeader>
      <View style={[tw`bg-header`, { height: insets.top }]} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`grow`, { paddingBottom: insets.bottom }]}
      >
        <BrandHero />
        <View
          style={tw`gap-3 px-6 pt-7`}
          onLayout={event => {
            formTopRef.current = event.nativeEvent.layout.y;
          }}
        >
          <InlineMessage tone="warning" message={signedOutMessage} />
          <EmailField
            control={form.control}
            name="email"
            label={t('auth.email')}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => signIn()}
          />
          <InlineMessage message={error} />
          <Button
            label={t('auth.signIn')}
            isBusy={isBusy}
            onPress={signIn}
            style={tw`mt-1`}
          />
          <Button
            variant="plain"
            label={t('auth.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </View>
        <View style={tw`grow justify-end gap-3 p-6`}>
          <View>
            <Text variant="secondary" style={tw`text-center`}>
              {t('auth.accountHint')}
            </Text>
            <Button
              variant="plain"
              label={t('auth.hasInvitation')}
              onPress={() =>
                navigation.navigate('PasswordCode', {
                  purpose: 'invitation',
                  email: form.getValues('email'),
                })
              }
            />
          </View>
          <View style={tw`w-52 self-center`}>
            <LanguageSegments isCompact />
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
