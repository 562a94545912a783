import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** An inline link. Its target overlaps its neighbours' spacing. */
export function TextButton({ label, onPress, icon }: TextButtonProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`-my-2.5 shrink flex-row items-center gap-1 py-2.5`}
    >
      {icon && <Icon name={icon} size={18} color="primary" />}
      <Text variant="label" color="primary" style={tw`shrink text-[14px]`}>
        {label}
      </Text>
    </Touchable>
  );
}
