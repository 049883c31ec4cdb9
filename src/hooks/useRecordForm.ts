import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { waitForRefetch } from '@/services/queryClient';

import { type ApiForm, type ApiFormOptions, useApiForm } from './useApiForm';

/** A `useApiForm` that calls `onSuccess` only once the open lists hold what `onSubmit` saved. */
export function useRecordForm<Values extends FieldValues, Parsed extends FieldValues, Result>(
  options: ApiFormOptions<Values, Parsed, Result>,
): ApiForm<Values, Parsed> {
  const saveRecord = useMutation({ mutationFn: options.onSubmit });

  async function saveAndRefetch(values: Parsed): Promise<Result> {
    const result = await saveRecord.mutateAsync(values);
    await waitForRefetch();
    return result;
  }

  return useApiForm({ ...options, onSubmit: saveAndRefetch });
}
