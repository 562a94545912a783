import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { array, type InferType, object, string } from 'yup';

import { useBuildingOptions } from '@/features/jobs';
import { createPhotos } from '@/features/visits';
import { useRecordForm } from '@/features/workspace';
import { buildReportProblemRequest } from '@/services/api/endpoints/clientRequests.api';
import { limits } from '@/services/api/generated/limits';
import type { Job } from '@/services/api/types';
import { optionalText, requiredChoice, requiredText } from '@/shared/utils';

const schema = object({
  buildingId: requiredChoice<string>(),
  title: requiredText(limits.maxTitleLength),
  description: optionalText(limits.maxLongTextLength),
  photoKeys: array(string().required()).required(),
});

export function useClientRequestForm(buildingId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buildingOptions = useBuildingOptions();
  const onlyBuildingId =
    buildingOptions.length === 1 ? buildingOptions[0]?.value : undefined;

  const recordForm = useRecordForm<InferType<typeof schema>, Job>({
    resolver: yupResolver(schema),
    values: {
      buildingId: buildingId ?? onlyBuildingId ?? '',
      title: '',
      description: '',
      photoKeys: [],
    },
    version: undefined,
    buildWrite: ({ values: { photoKeys, ...fields } }) => ({
      request: buildReportProblemRequest({
        ...fields,
        photos: createPhotos(photoKeys),
      }),
      label: { action: 'reportProblem', subject: fields.title },
      mediaKeys: photoKeys,
    }),
    successMessage: t('clientRequests.form.sent'),
    onSaved: result =>
      navigation.dispatch(
        result?.status === 'sent'
          ? StackActions.replace('JobDetail', { jobId: result.data.id })
          : StackActions.popTo('ClientRequests'),
      ),
  });
  return { ...recordForm, buildingOptions };
}
