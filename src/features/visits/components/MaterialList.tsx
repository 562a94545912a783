import { useTranslation } from 'react-i18next';

import type { Visit } from '@/services/api/types';
import { ListRow, RowGroup, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

interface MaterialListProps<Material> {
  materials: Material[];
  onPress?(material: Material): void;
}

export function MaterialList<Material extends Visit['materials'][number]>({
  materials,
  onPress,
}: MaterialListProps<Material>) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  if (materials.length === 0) {
    return <Text color="muted">{t('visits.materials.emptyMessage')}</Text>;
  }
  return (
    <RowGroup>
      {materials.map((material, index) => (
        <ListRow
          key={index}
          title={material.name}
          icon="package-variant-closed"
          tone="neutral"
          trailing={
            <Text>{formatDecimal(material.quantity, material.unit)}</Text>
          }
          onPress={onPress && (() => onPress(material))}
        />
      ))}
    </RowGroup>
  );
}
