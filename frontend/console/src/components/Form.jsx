import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { FormProvider, set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { flagField } from '#rules';
import { Field } from './Field.jsx';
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
 * shows and the text stays; what the backend only doubts can then be confirmed. `buttons(formState)` ends the form.
 */
export function Form({ schema, values, onSubmit, buttons, children }) {
  const { t } = useTranslation();
  const element = useRef(null);
  const [isDoubted, setDoubted] = useState(false);
  const bySchema = yupResolver(schema.shape({ confirm: flagField() }), {
    stripUnknown: true,
  });
  const form = useForm({
    defaultValues: values,
    resolver: async (...given) =>
      withImpossibleDates(await bySchema(...given), element.current),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const submit = form.handleSubmit(input =>
    onSubmit(input).catch(({ code, message }) => {
      if (code === 'implausible') setDoubted(true);
      form.setError('root', { message });
    }),
  );
  return (
    <FormProvider {...form}>
      <form ref={element} noValidate onSubmit={submit} className="space-y-4">
        {children}
        {errors.root && <Problem>{errors.root.message}</Problem>}
        {isDoubted && (
          <Field name="confirm" type="checkbox" label={t('common.isRight')} />
        )}
        {buttons({ isDirty, isSubmitting })}
      </form>
    </FormProvider>
  );
}
