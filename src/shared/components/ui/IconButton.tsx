import { useGuardedPress } from '@/shared/hooks/useGuardedPress';
import { type ColorName, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

interface IconButtonProps extends IconAction {
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
}: IconButtonProps) {
  const { tw } = useTheme();
  const { isPending, handlePress } = useGuardedPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={tw.style(
        'items-center justify-center',
        (isDisabled || isPending) && 'opacity-40',
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
