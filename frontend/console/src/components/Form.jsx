import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { FormProvider, set, useForm } from 'react-hook-form';
import { Problem } from './Problem.jsx';

/** A date control that holds 31 February, or half a date, gives the same '' as an empty one. */
function withImpossibleDates(result, formElement) {
  const impossible = [...(formElement?.elements ?? [])].filter(
    ({ validity }) => validity.badInput,
  );
  if (!impossible.length) return result;
  for (const { name } of impossible)
    set(result.errors, name, { type: 'date', message: { code: 'date' } });
  return { values: {}, errors: result.errors };
}

/**
 * Checks its Fields by `schema`, the same one that the backend uses. If `onSubmit` fails, the reason
 * shows and the text stays. `buttons(formState)` ends the form.
 */
export function Form({ schema, values, onSubmit, buttons, children }) {
  const element = useRef(null);
  const bySchema = yupResolver(schema, { stripUnknown: true });
  const form = useForm({
    defaultValues: values,
    resolver: async (...given) =>
      withImpossibleDates(await bySchema(...given), element.current),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const submit = form.handleSubmit(input =>
    onSubmit(input).catch(({ message }) => form.setError('root', { message })),
  );
  return (
    <FormProvider {...form}>
      <form ref={element} noValidate onSubmit={submit} className="space-y-4">
        {children}
        {errors.root && <Problem>{errors.root.message}</Problem>}
        {buttons({ isDirty, isSubmitting })}
      </form>
    </FormProvider>
  );
}
