import { useTranslation } from 'react-i18next';

import type { Building, Equipment } from '@/services/api/types';
import { Pill } from '@/shared/components';

import { listUnitFaults } from '../utils/equipment';

interface EquipmentStatusPillProps {
  building: Building;
  unit: Equipment;
}

export function EquipmentStatusPill({
  building,
  unit,
}: EquipmentStatusPillProps) {
  const { t } = useTranslation();
  if (listUnitFaults(building, unit).length > 0) {
    return <Pill label={t('visits.results.fault')} tone="danger" />;
  }
  return (
    unit.lastCheck && <Pill label={t('visits.results.ok')} tone="success" />
  );
}
