import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar with a `Fab` above it, and the bottom action bar.
const TOAST_BOTTOM_OFFSET = 136;

const TOAST_ICONS = {
  success: 'check-circle',
  queued: 'cloud-upload-outline',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

type ToastKind = keyof typeof TOAST_ICONS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    kind: ToastKind;
  } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          role="status"
          pointerEvents="none"
          style={[
            tw`absolute inset-x-4 flex-row items-center gap-2.5 rounded-card px-4 py-3.5`,
            toast.kind === 'error' ? tw`bg-danger` : tw`bg-foreground`,
            { bottom: insets.bottom + TOAST_BOTTOM_OFFSET },
          ]}
        >
          <Icon name={TOAST_ICONS[toast.kind]} size={20} color="surface" />
          <Text variant="label" color="surface" style={tw`flex-1`}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}
