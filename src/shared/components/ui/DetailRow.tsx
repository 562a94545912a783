import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A read-only value under its label, for a `RowGroup`. */
export function DetailRow({ label, value }: DetailRowProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-0.5 py-3`}>
      <Text variant="secondary">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
