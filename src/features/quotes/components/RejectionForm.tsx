import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { limits } from '@/services/api/generated/limits';
import {
  Button,
  ButtonRow,
  InlineMessage,
  TextField,
} from '@/shared/components';
import { optionalText } from '@/shared/utils';

import {
  type DecisionFormProps,
  useSubmitDecision,
} from '../hooks/useSubmitDecision';

const schema = object({ reason: optionalText(limits.maxReasonLength) });

export function RejectionForm(props: DecisionFormProps) {
  const { t } = useTranslation();
  const { submitDecision, error } = useSubmitDecision(props);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { reason: '' },
  });
  const reject = handleSubmit(submitDecision);
  return (
    <>
      <TextField
        control={control}
        name="reason"
        label={t('quotes.rejection.reason')}
        hint={t('quotes.rejection.hint')}
        multiline
        isOptional
      />
      <InlineMessage message={error} />
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={props.onDone}
        />
        <Button
          label={t('quotes.rejection.confirm')}
          variant="dangerFilled"
          onPress={() => reject()}
        />
      </ButtonRow>
    </>
  );
}
