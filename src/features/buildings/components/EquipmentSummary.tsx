import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FaultRows } from '@/features/faults';
import { ReadingCard } from '@/features/meters';
import { QueuedPill } from '@/features/workspace';
import type { EquipmentCheck } from '@/services/api/endpoints/equipment.api';
import type { Building, Equipment } from '@/services/api/types';
import { PillRow, SectionHeader, Segments, Text } from '@/shared/components';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { listSeries, listUnitFaults } from '../utils/equipment';
import { EquipmentStatusPill } from './EquipmentStatusPill';

interface EquipmentSummaryProps {
  building: Building;
  unit: Equipment;
  checks: EquipmentCheck[];
}

/** Everything above the history. Its parent supplies the gaps. */
export function EquipmentSummary({
  building,
  unit,
  checks,
}: EquipmentSummaryProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const entries = listSeries(unit);
  const selectedEntry =
    entries.find(({ itemId }) => itemId === selectedItemId) ?? entries[0];
  return (
    <>
      <View style={tw`gap-2`}>
        <View>
          <Text role="heading" variant="title">
            {unit.label}
          </Text>
          <Text color="muted" selectable>
            {joinDetails(
              building.name,
              unit.serial && t('visits.serial', { serial: unit.serial }),
            )}
          </Text>
        </View>
        <PillRow>
          <EquipmentStatusPill building={building} unit={unit} />
          <QueuedPill recordId={unit.id} />
        </PillRow>
      </View>
      <FaultRows
        buildingId={building.id}
        faults={listUnitFaults(building, unit)}
      />
      {selectedEntry && (
        <>
          <SectionHeader title={t('buildings.equipment.readings')} />
          {entries.length > 1 && (
            <Segments
              label={t('buildings.equipment.readings')}
              options={entries.map(({ itemId, series }) => ({
                value: itemId,
                label: series.text,
              }))}
              value={selectedEntry.itemId}
              onChange={setSelectedItemId}
            />
          )}
          <ReadingCard equipment={unit} checks={checks} {...selectedEntry} />
        </>
      )}
      <SectionHeader title={t('buildings.tabs.history')} />
    </>
  );
}
