import { useNavigation } from '@react-navigation/native';

import { useSortedRecords } from '@/features/workspace';
import { useClaims } from '@/services/workspace/hooks';

export interface SetupStep {
  name: 'building' | 'technician' | 'job';
  isDone: boolean;
  /** Undefined while the step is done, or depends on an earlier one. */
  open?(): void;
}

function getOnlyId(records: readonly { id: string }[]): string | undefined {
  return records.length === 1 ? records[0]?.id : undefined;
}

/** The steps to a company's first job. Only an admin can add a technician. */
export function useSetupSteps(): SetupStep[] {
  const navigation = useNavigation();
  const isAdmin = useClaims().role === 'admin';
  const buildings = useSortedRecords('buildings').filter(
    building => !building.archived,
  );
  const technicians = useSortedRecords('users').filter(
    user => user.active && user.role === 'technician',
  );
  const hasBuilding = buildings.length > 0;
  const hasTechnician = technicians.length > 0;

  const openBuildingForm = (): void =>
    navigation.navigate('BuildingForm', { isSetupStep: true });
  const openUserForm = (): void => navigation.navigate('UserForm');
  const openJobForm = (): void =>
    navigation.navigate('JobForm', {
      buildingId: getOnlyId(buildings),
      assigneeId: getOnlyId(technicians),
    });

  const steps: SetupStep[] = [
    {
      name: 'building',
      isDone: hasBuilding,
      open: hasBuilding ? undefined : openBuildingForm,
    },
    {
      name: 'technician',
      isDone: hasTechnician,
      open: hasTechnician ? undefined : openUserForm,
    },
    { name: 'job', isDone: false, open: hasBuilding ? openJobForm : undefined },
  ];
  return steps.filter(step => isAdmin || step.name !== 'technician');
}
