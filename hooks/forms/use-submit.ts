import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useAttempt } from './use-problem';

/**
 * Validates a form and saves it, one save at a time. A refusal shows under the field that the server names, else
 * under `errorField`. Retry sends what the form holds by then.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  errorField: FieldPath<Values>,
  save: (values: Output) => Promise<unknown>,
): () => void {
  const attempt = useAttempt();
  const saving = useRef(false);

  function onRefused(message: string, field: string | undefined): void {
    const name = field && field in form.getValues() ? (field as FieldPath<Values>) : errorField;
    form.setError(name, { message }, { shouldFocus: true });
  }

  function submit(): void {
    if (saving.current) return;
    saving.current = true;
    void form
      .handleSubmit((values) => attempt(() => save(values), { retry: submit, onRefused }))()
      .finally(() => (saving.current = false));
  }

  return submit;
}
