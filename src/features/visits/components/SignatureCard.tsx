import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Card, Divider, Icon, Text } from '@/shared/components';
import { useTheme } from '@/theme';

interface SignatureCardProps {
  png: string | undefined;
  hasError?: boolean;
  onPress?(): void;
}

export function SignatureCard({ png, ...cardProps }: SignatureCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card
      {...cardProps}
      accessible
      role={cardProps.onPress ? 'button' : 'img'}
      aria-label={t(png ? 'visits.act.signature' : 'visits.act.tapToSign')}
      style={tw`gap-2`}
    >
      {png ? (
        <Image
          aria-hidden
          source={{ uri: png }}
          resizeMode="contain"
          style={tw`h-24 rounded-control bg-paper`}
        />
      ) : (
        <View style={tw`min-h-24 items-center justify-center gap-1`}>
          <Icon name="draw" size={28} color="primary" />
          <Text variant="label" color="primary">
            {t('visits.act.tapToSign')}
          </Text>
        </View>
      )}
      <Divider />
      <Text variant="secondary">{t('visits.act.confirmation')}</Text>
    </Card>
  );
}
