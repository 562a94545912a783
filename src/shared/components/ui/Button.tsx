import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from '@/shared/hooks/useGuardedPress';
import { type ColorName, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onPrimary' },
  secondary: { classes: 'border border-border bg-surface', color: 'primary' },
  danger: { classes: 'border border-border bg-surface', color: 'danger' },
  dangerFilled: { classes: 'bg-danger', color: 'surface' },
  plain: { classes: '', color: 'primary' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  /** The button is busy until a returned promise settles. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { tw, colors } = useTheme();
  const { isPending, handlePress } = useGuardedPress(onPress);
  const { classes, color } = VARIANTS[variant];
  const showsSpinner = isBusy || isPending;
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      onPress={handlePress}
      style={[
        tw.style(
          'min-h-[50px] flex-row items-center justify-center gap-2 rounded-control px-3 py-2',
          classes,
          isDisabled && 'opacity-50',
        ),
        style,
      ]}
    >
      {showsSpinner ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="button" color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
