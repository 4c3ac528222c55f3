import { useEffect } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

/** Validates on submit, and from then on revalidates every field on each change, because rules span fields. */
export function useValidatedForm<Form extends FieldValues>(
  resolver: Resolver<Form>,
  defaultValues: DefaultValues<Form>,
): UseFormReturn<Form> {
  const form = useForm<Form>({ resolver, defaultValues });
  const { subscribe, trigger } = form;
  const { isSubmitted } = useFormState({ control: form.control });

  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
