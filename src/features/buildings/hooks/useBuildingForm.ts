import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@/features/workspace';
import {
  createBuildingRequest,
  updateBuildingRequest,
} from '@/services/api/endpoints/buildings.api';
import type { Building } from '@/services/api/types';
import { useGoBack } from '@/shared/navigation/useGoBack';

import {
  buildingSchema,
  type BuildingValues,
  getBuildingValues,
} from '../utils/buildingForm';

export function useBuildingForm(
  building: Building | undefined,
  isSetupStep: boolean,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  return useRecordForm<BuildingValues, Building>({
    resolver: yupResolver(buildingSchema),
    values: getBuildingValues(building),
    version: building?.version,
    buildWrite: ({ values, changes, version }) =>
      building
        ? {
            request: updateBuildingRequest(building.id, {
              ...changes,
              version,
            }),
            recordId: building.id,
            label: { action: 'updateBuilding', subject: values.name },
          }
        : {
            request: createBuildingRequest(values),
            label: { action: 'createBuilding', subject: values.name },
          },
    successMessage: t('buildings.form.saved'),
    onSaved: result => {
      if (!building && !isSetupStep && result?.status === 'sent') {
        navigation.dispatch(
          StackActions.replace('BuildingDetail', {
            buildingId: result.data.id,
          }),
        );
      } else {
        goBack();
      }
    },
  });
}
