import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  /** Also fires for the segment that is already selected. */
  onChange(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const { tw, scheme } = useTheme();
  const selectedClass = scheme === 'dark' ? 'bg-background' : 'bg-surface';
  return (
    <View
      role="tablist"
      aria-label={label}
      style={tw`flex-row flex-wrap rounded-3xl bg-neutralTint px-1`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foreground' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`max-w-full grow py-1`}
          >
            <View
              style={tw.style(
                'grow flex-row items-center justify-center gap-0.5 rounded-full px-1',
                isSelected && selectedClass,
              )}
            >
              {option.icon && (
                <Icon name={option.icon} size={14} color={color} />
              )}
              <Text
                variant="secondaryStrong"
                color={color}
                style={tw`shrink text-center`}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
