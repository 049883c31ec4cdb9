import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { getApiError } from '@/services/api';
import { getIssueMessage } from '@/utils/validation';

export type ApiFormOptions<Values extends FieldValues, Parsed, Result> = {
  schema: z.ZodType<Parsed, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Sends the parsed values. A rejection keeps what was typed and is shown inline. */
  onSubmit: (values: Parsed) => Promise<Result>;
  /** Runs once `hasUnsavedChanges` is false, so it can leave the screen without being asked. */
  onSuccess?: (result: Result) => void;
};

export type FormSubmission = {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A submission was attempted, and some field still has an error. */
  hasInvalidFields: boolean;
  /** The latest failure that belongs to no field, for an `ErrorNotice`. */
  submitError: unknown;
  /** Calls `navigate` without the question about unsaved changes, as after deleting the edited record. */
  exitForm: (navigate: () => void) => void;
};

export type ApiForm<Values extends FieldValues, Parsed = Values> = UseFormReturn<Values, unknown, Parsed> &
  FormSubmission;

/** A form that validates on blur, clears an error on typing and shows the server's errors under their fields. */
export function useApiForm<Values extends FieldValues, Parsed extends FieldValues, Result>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
}: ApiFormOptions<Values, Parsed, Result>): ApiForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema, { error: getIssueMessage }),
    defaultValues,
    mode: 'onBlur',
    reValidateMode: 'onBlur',
  });
  const { subscribe, clearErrors, formState } = form;
  const [submitError, setSubmitError] = useState<unknown>(null);
  const [pendingExit, setPendingExit] = useState<{ run: () => void } | null>(null);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (name && type === 'change') clearErrors(name as Path<Values>);
        },
      }),
    [subscribe, clearErrors],
  );

  useEffect(() => {
    if (!pendingExit) return undefined;
    // Deferred until the navigator has seen that the screen no longer prevents its removal.
    const timer = setTimeout(pendingExit.run);
    return () => clearTimeout(timer);
  }, [pendingExit]);

  function exitForm(navigate: () => void) {
    form.reset(form.getValues());
    setPendingExit({ run: navigate });
  }

  function showError(error: unknown) {
    const fieldErrors = Object.entries(getApiError(error).details.fields ?? {})
      .map(([path, message]) => ({ name: path.split('.')[0] as Path<Values>, message }))
      .filter(({ name }) => name in form.getValues());
    fieldErrors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setSubmitError(error);
  }

  async function sendValues(values: Parsed) {
    setSubmitError(null);
    try {
      const result = await onSubmit(values);
      exitForm(() => onSuccess?.(result));
    } catch (error) {
      showError(error);
    }
  }

  return {
    ...form,
    submit: async () => {
      if (!formState.isSubmitting) await form.handleSubmit(sendValues)();
    },
    isSubmitting: formState.isSubmitting,
    hasUnsavedChanges: formState.isDirty,
    hasInvalidFields: Object.keys(formState.errors).length > 0 && formState.isSubmitted,
    submitError,
    exitForm,
  };
}
