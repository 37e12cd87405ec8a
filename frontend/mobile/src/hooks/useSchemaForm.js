import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form checked on submit by a schema of #rules. Its handler receives the values as cast. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ defaultValues, resolver: yupResolver(schema) });
