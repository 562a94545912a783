import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { getEquipmentName } from '@/shared/utils/equipmentName';
import { useTheme } from '@/theme';

import type { EquipmentSnapshot } from '../utils/checklist';

interface EquipmentHeaderProps {
  equipment: EquipmentSnapshot;
  trailing?: ReactNode;
}

export function EquipmentHeader({ equipment, trailing }: EquipmentHeaderProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-3 pt-1`}>
      <IconTile {...EQUIPMENT_KIND_APPEARANCE[equipment.equipmentKind]} />
      <View style={tw`flex-1`}>
        <Text role="heading" variant="rowTitle">
          {getEquipmentName(equipment, t)}
        </Text>
        {equipment.equipmentSerial ? (
          <Text variant="secondary">
            {t('visits.serial', { serial: equipment.equipmentSerial })}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
