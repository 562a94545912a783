import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/services/api/types';
import {
  Card,
  Divider,
  IconTile,
  Pill,
  PillRow,
  Text,
} from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useCountOptions } from '../hooks/useCountOptions';

function ActionPill({ action }: { action: Schemas['ImportAction'] }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`imports.preview.actions.${action}`)}
      tone={action === 'create' ? 'success' : 'info'}
    />
  );
}

interface UnitRowProps {
  unit: Schemas['EquipmentChangeRead'];
  showsAction: boolean;
}

function UnitRow({ unit, showsAction }: UnitRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <IconTile {...EQUIPMENT_KIND_APPEARANCE[unit.kind]} size={32} />
      <View style={tw`flex-1`}>
        <Text>{unit.label}</Text>
        <Text variant="secondary">
          {joinDetails(t(`common.equipmentKinds.${unit.kind}`), unit.serial)}
        </Text>
      </View>
      {showsAction && <ActionPill action={unit.action} />}
    </View>
  );
}

interface BuildingChangeCardProps {
  change: Schemas['BuildingChangeRead'];
}

export function BuildingChangeCard({ change }: BuildingChangeCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const getCountOptions = useCountOptions();
  const omittedCount = change.equipmentCount - change.equipment.length;
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="rowTitle">{change.name}</Text>
          <Text variant="secondary">{change.address}</Text>
        </View>
        <ActionPill action={change.action} />
      </View>
      {change.archived && (
        <PillRow>
          <Pill
            icon="archive-outline"
            label={t('imports.preview.staysArchived')}
          />
        </PillRow>
      )}
      {change.notes !== null && (
        <Text variant="secondary" color="foreground">
          {t('imports.preview.notes', { notes: change.notes })}
        </Text>
      )}
      {change.replacedNotes !== null && (
        <Text variant="secondary" color="warning">
          {t('imports.preview.replacedNotes', { notes: change.replacedNotes })}
        </Text>
      )}
      {change.equipment.length > 0 && <Divider />}
      {change.equipment.map((unit, index) => (
        <UnitRow
          key={index}
          unit={unit}
          showsAction={change.action === 'update'}
        />
      ))}
      {omittedCount > 0 && (
        <Text variant="secondary">
          {t('imports.more', getCountOptions(omittedCount))}
        </Text>
      )}
    </Card>
  );
}
