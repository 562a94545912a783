import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Card } from './Card';

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`gap-2.5`}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={tw`flex-row gap-3`}>
          <View style={tw`h-10 w-10 rounded-control bg-neutralTint`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-4 w-3/4 rounded-full bg-neutralTint`} />
            <View style={tw`h-3 w-1/2 rounded-full bg-neutralTint`} />
            <View style={tw`h-5 w-20 rounded-full bg-neutralTint`} />
          </View>
        </Card>
      ))}
    </View>
  );
}
