import { useRef, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';

import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';

export type RequestForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Returns true when `form` has a field for every entry of `error.fields`. */
function showFieldErrors<Values extends FieldValues>(
  form: RequestForm<Values>,
  error: ApiError,
): boolean {
  const entries = Object.entries(error.fields);
  const formEntries = entries.filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  for (const [name, code] of formEntries) {
    form.setError(
      name as FieldPath<Values>,
      { message: getFieldErrorMessage(code) },
      { shouldFocus: true },
    );
  }
  return entries.length > 0 && formEntries.length === entries.length;
}

/** Runs one operation at a time, and turns its failure into messages. */
export function useRequest<Values extends FieldValues>(
  form?: RequestForm<Values>,
) {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);

  function clearError(): void {
    setError(null);
    setErrorCode(null);
  }

  /** Resolves to null when `operation` fails or another is still running. */
  async function run<Result>(
    operation: () => Promise<Result>,
  ): Promise<{ data: Result } | null> {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    clearError();
    try {
      return { data: await operation() };
    } catch (failure) {
      if (!(failure instanceof ApiError)) {
        console.warn('request failed on the phone', failure);
      }
      const isShownAtFields =
        form && failure instanceof ApiError && showFieldErrors(form, failure);
      setError(isShownAtFields ? null : getErrorMessage(failure));
      setErrorCode(failure instanceof ApiError ? failure.code : null);
      return null;
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, error, errorCode, clearError };
}
