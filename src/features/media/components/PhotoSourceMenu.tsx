import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/services/device/types';
import { ActionMenu } from '@/shared/components';

interface PhotoSourceMenuProps {
  isOpen: boolean;
  onClose(): void;
  onSelect(source: PhotoSource): void;
}

export function PhotoSourceMenu({
  onSelect,
  ...menuProps
}: PhotoSourceMenuProps) {
  const { t } = useTranslation();
  return (
    <ActionMenu
      {...menuProps}
      title={t('media.addPhoto')}
      actions={[
        {
          icon: 'camera-outline',
          label: t('media.takePhoto'),
          onPress: () => onSelect('camera'),
        },
        {
          icon: 'image-multiple-outline',
          label: t('media.chooseFromGallery'),
          onPress: () => onSelect('gallery'),
        },
      ]}
    />
  );
}
