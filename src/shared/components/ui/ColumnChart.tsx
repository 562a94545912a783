import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Text } from './Text';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

export interface ChartColumn {
  /** Appears under the bar. */
  label: string;
  /** Not negative. Bars start at zero. */
  value: number;
  /** Appears above the bar. */
  valueLabel: string;
}

interface ColumnChartProps {
  title: string;
  /** About seven fit on a phone. */
  columns: ChartColumn[];
  /** Defaults to the last column. */
  highlightedIndex?: number;
}

export function ColumnChart({
  title,
  columns,
  highlightedIndex = columns.length - 1,
}: ColumnChartProps) {
  const { tw } = useTheme();
  const maxValue = Math.max(...columns.map(column => column.value));
  const scale = maxValue > 0 ? MAX_BAR_HEIGHT / maxValue : 0;
  const labelProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    style: tw`text-center`,
  };
  return (
    <View style={tw`gap-2`}>
      <Text variant="secondary">{title}</Text>
      <View style={tw`flex-row items-end justify-center gap-2`}>
        {columns.map(({ label, value, valueLabel }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${label}: ${valueLabel}`}
            style={tw`max-w-18 flex-1 gap-1`}
          >
            <Text variant="pill" {...labelProps}>
              {valueLabel}
            </Text>
            <View
              style={tw.style(
                'rounded-md',
                index === highlightedIndex ? 'bg-primary' : 'bg-primaryTint',
                { height: Math.max(MIN_BAR_HEIGHT, Math.round(value * scale)) },
              )}
            />
            <Text variant="caption" {...labelProps}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
