import { View } from 'react-native';

import { useTheme } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const { tw } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`h-1.5 overflow-hidden rounded-full bg-neutralTint`}
    >
      <View
        style={[
          tw`h-full rounded-full bg-primary`,
          { width: `${percentage}%` },
        ]}
      />
    </View>
  );
}
