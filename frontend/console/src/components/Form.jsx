import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { Problem } from './Problem.jsx';

/**
 * Checks its Fields by `schema`, the same one that the backend uses. If `onSubmit` fails, the reason
 * shows and the text stays. `buttons(formState)` ends the form.
 */
export function Form({ schema, values, onSubmit, buttons, children }) {
  const form = useForm({
    defaultValues: values,
    resolver: yupResolver(schema, { stripUnknown: true }),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const submit = form.handleSubmit(input =>
    onSubmit(input).catch(({ message }) => form.setError('root', { message })),
  );
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit} className="space-y-4">
        {children}
        {errors.root && <Problem>{errors.root.message}</Problem>}
        {buttons({ isDirty, isSubmitting })}
      </form>
    </FormProvider>
  );
}
