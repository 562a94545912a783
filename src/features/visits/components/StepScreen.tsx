import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import { ActionMenu, type StackLayoutProps } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import { useDiscardVisit } from '../hooks/useDiscardVisit';
import type { VisitStep } from '../hooks/useVisitNavigation';
import { StorageFailureMessage } from './StorageFailureMessage';
import { VisitSteps } from './VisitSteps';

interface StepScreenProps extends Pick<
  StackLayoutProps,
  'isScrollable' | 'scrollRef' | 'footer' | 'error' | 'children'
> {
  visitId: string;
  step: VisitStep;
}

/** The frame of an open visit's three steps. They need no network, so it has no offline banner. */
export function StepScreen({
  visitId,
  step,
  footer,
  ...layoutProps
}: StepScreenProps) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const discardVisit = useDiscardVisit(visitId);
  return (
    <>
      <StackScreen
        {...layoutProps}
        title={t(`visits.steps.${step}`)}
        hasBanner={false}
        action={{
          icon: 'dots-horizontal',
          label: t('common.moreActions'),
          onPress: menu.open,
        }}
        subHeader={<VisitSteps visitId={visitId} currentStep={step} />}
        footer={
          <>
            <StorageFailureMessage />
            {footer}
          </>
        }
      />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('visits.title')}
        actions={[
          {
            icon: 'trash-can-outline',
            label: t('visits.discard.action'),
            isDestructive: true,
            onPress: discardVisit,
          },
        ]}
      />
    </>
  );
}
