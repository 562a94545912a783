import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
} from 'react-hook-form';

import type { SubmitResult, Write } from '@/services/outbox/types';
import { useUnsavedChangesGuard } from '@/shared/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';

import { getChangedFields, mergeChanges } from '../utils/recordChanges';
import { useSubmit } from './useSubmit';

export interface RecordEdit<Values> {
  values: Values;
  changes: Partial<Values>;
  /** The version that `changes` apply to. A create ignores it. */
  version: number;
}

interface RecordFormOptions<Values extends FieldValues, Result> {
  resolver: Resolver<Values>;
  /** The cached record as form values, or the defaults of a new record. */
  values: Values;
  /** The cached record's version. Undefined for a new record. */
  version: number | undefined;
  buildWrite(edit: RecordEdit<Values>): Write<Result>;
  successMessage: string;
  /** Defaults to going back. `result` is undefined when nothing had changed. */
  onSaved?(result?: SubmitResult<Result>): void;
}

/**
 * A form that creates or edits a record. After a version conflict it merges the
 * newer version into the input, for the user to review and save again.
 */
export function useRecordForm<Values extends FieldValues, Result>({
  resolver,
  values: cachedValues,
  version: cachedVersion,
  buildWrite,
  successMessage,
  onSaved,
}: RecordFormOptions<Values, Result>) {
  const [base, setBase] = useState({
    values: cachedValues,
    version: cachedVersion,
  });
  const form = useForm<Values>({
    resolver,
    defaultValues: base.values as DefaultValues<Values>,
  });
  const { submit, isBusy, error, errorCode } = useSubmit(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const goBack = useGoBack();

  useEffect(() => {
    if (errorCode === 'version_conflict' && cachedVersion !== base.version) {
      const merged = mergeChanges(base.values, form.getValues(), cachedValues);
      form.reset(cachedValues);
      form.reset(merged, { keepDefaultValues: true });
      setBase({ values: cachedValues, version: cachedVersion });
    }
  }, [base, cachedValues, cachedVersion, errorCode, form]);

  function finishEditing(result?: SubmitResult<Result>): void {
    allowLeaving();
    (onSaved ?? goBack)(result);
  }

  const save = form.handleSubmit(async values => {
    const changes = getChangedFields(base.values, values);
    if (base.version !== undefined && Object.keys(changes).length === 0) {
      finishEditing();
      return;
    }
    const write = buildWrite({ values, changes, version: base.version ?? 0 });
    const result = await submit(write, successMessage);
    if (result) {
      finishEditing(result);
    }
  });

  return { form, save: () => save(), isBusy, error, allowLeaving };
}
