import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet, {
  type ActionSheetRef,
  ScrollView,
} from 'react-native-actions-sheet';

import { useTheme } from '@/theme';

import { FormScrollView } from '../layout/FormScrollView';
import { Text, TextButton } from '../ui';
import { type DismissGuard, DismissGuardContext } from './DismissGuardContext';

// The library reports the close before its native modal is dismissed, and iOS
// cannot present a picker or another modal until then.
const MODAL_DISMISS_DELAY_MS = 60;

export interface SheetProps {
  isOpen: boolean;
  /** Fires once the sheet has left the screen, whatever closed it. */
  onClose(): void;
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Set it to false when `children` scroll by themselves. */
  isScrollable?: boolean;
  /** Set it to false to ignore swipes, and backdrop taps with no edited text. */
  isDismissible?: boolean;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** Mounted only while the sheet is visible. */
  children?: ReactNode;
}

export function SheetFrame({
  isOpen,
  onClose,
  title,
  subtitle,
  hasBackButton = false,
  isScrollable = true,
  isDismissible = true,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  const onCloseRef = useRef(onClose);
  const [dismissGuards] = useState(() => new Set<DismissGuard>());

  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (isOpen) {
      // A sheet that mounts under an open keyboard never learns its height.
      Keyboard.dismiss();
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // The library memoises this callback, so it must not read props or state values.
  function handleCloseRequest(): boolean {
    const [guard] = dismissGuards;
    guard?.().then(isConfirmed => {
      if (isConfirmed) {
        sheetRef.current?.hide();
      }
    });
    return guard === undefined;
  }

  /** VoiceOver's two-finger scrub, the counterpart of Android's Back. */
  function handleEscape(): void {
    if (handleCloseRequest()) {
      sheetRef.current?.hide();
    }
  }

  const content = (
    <DismissGuardContext value={dismissGuards}>{children}</DismissGuardContext>
  );

  const header = (
    <View style={tw`gap-0.5 pt-3`}>
      {hasBackButton && (
        <View style={tw`mb-2 flex-row`}>
          <TextButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => sheetRef.current?.hide()}
          />
        </View>
      )}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  );

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() =>
        setTimeout(() => onCloseRef.current(), MODAL_DISMISS_DELAY_MS)
      }
      onRequestClose={handleCloseRequest}
      gestureEnabled={isScrollable && isDismissible}
      closeOnTouchBackdrop={isDismissible}
      headerAlwaysVisible
      disableElevation
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
      containerStyle={tw`rounded-t-sheet bg-surface`}
      indicatorStyle={tw`mt-2 h-1 w-10 bg-border`}
    >
      {isScrollable ? (
        <FormScrollView
          ScrollComponent={ScrollView}
          onAccessibilityEscape={handleEscape}
          style={tw`shrink`}
          contentContainerStyle={tw`gap-3 px-4 pb-4`}
        >
          {header}
          {content}
        </FormScrollView>
      ) : (
        <View
          onAccessibilityEscape={handleEscape}
          style={tw`shrink gap-3 px-4 pb-4`}
        >
          {header}
          {content}
        </View>
      )}
      {footer ? (
        <View onAccessibilityEscape={handleEscape} style={tw`gap-2 px-4 pb-4`}>
          {footer}
        </View>
      ) : null}
    </ActionSheet>
  );
}
