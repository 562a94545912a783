import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { StackScreen } from '@/features/workspace';
import { useDevice } from '@/services/device/DeviceContext';
import { Button, ButtonRow, Text } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useTheme } from '@/theme';

import { OpenVisitGate } from '../components/OpenVisitGate';
import { VisitSummaryCard } from '../components/VisitSummaryCard';
import { useDraft } from '../hooks/useDraft';
import { useSignature } from '../hooks/useSignature';

export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { SignaturePad } = useDevice();
  const draft = useDraft(visitId);
  const signature = useSignature(visitId);
  return (
    <OpenVisitGate visitId={visitId}>
      <StackScreen
        title={t('visits.act.signature')}
        hasBanner={false}
        isScrollable={false}
        error={signature.error}
        footer={
          <ButtonRow>
            <Button
              label={t('common.clear')}
              variant="secondary"
              onPress={signature.clearPad}
            />
            <Button
              label={t('common.done')}
              onPress={signature.saveSignature}
            />
          </ButtonRow>
        }
      >
        <View style={tw`flex-1 gap-3 px-4 py-3`}>
          {/* Only this part scrolls, on a small screen. The pad never moves. */}
          <ScrollView style={tw`grow-0`} contentContainerStyle={tw`gap-3`}>
            <Text>
              {t('visits.signature.confirmation', {
                name: draft?.signerName.trim(),
              })}
            </Text>
            {draft && <VisitSummaryCard draft={draft} />}
          </ScrollView>
          <View
            style={tw`h-56 overflow-hidden rounded-card border border-primary bg-paper`}
          >
            <SignaturePad
              key={signature.padKey}
              accessibilityLabel={t('visits.signature.pad')}
              onChange={signature.changeSignature}
            />
          </View>
          <Text variant="secondary" style={tw`text-center`}>
            {t('visits.signature.hint')}
          </Text>
        </View>
      </StackScreen>
    </OpenVisitGate>
  );
}
