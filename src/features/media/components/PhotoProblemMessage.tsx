import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { logFailure } from '@/services/runtime/logFailure';
import { InlineMessage } from '@/shared/components';

import type { PhotoProblem } from '../hooks/useAddPhotos';

export function PhotoProblemMessage({
  problem,
}: {
  problem: PhotoProblem | null;
}) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  if (!problem?.isPermissionDenied) {
    return <InlineMessage message={problem?.message} />;
  }
  return (
    <InlineMessage
      tone="warning"
      icon="camera-off-outline"
      title={problem.title}
      message={problem.message}
      action={{
        label: t('media.openSettings'),
        onPress: () =>
          permissions.openSettings().catch(logFailure('opening Settings')),
      }}
    />
  );
}
