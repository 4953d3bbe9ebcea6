import { useEffect, useRef } from 'react';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useDraft } from '../space/use-draft';

/**
 * Fills a form from its draft, and keeps one while it is edited. Only the changed fields are kept, so a draft never
 * undoes what another device did to the others. Returns the way to drop it.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  key: Parameters<typeof useDraft>[0],
  { control, getValues, reset }: UseFormReturn<Values, unknown, Output>,
): () => void {
  const { draft, save, clear } = useDraft<FieldValues>(key);
  const { isDirty, defaultValues } = useFormState({ control });
  const values = useWatch({ control });
  const edited = useRef(false);

  useEffect(() => {
    if (draft && !edited.current) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
  }, [draft, getValues, reset]);
  useEffect(() => {
    const changed = Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues?.[field]),
    );
    if (isDirty) save(Object.fromEntries(changed));
    else if (edited.current) clear();
    edited.current ||= isDirty;
  }, [clear, defaultValues, isDirty, save, values]);

  return clear;
}
