import { levelsSchema } from '#rules';
import { FormField } from '@/components/common/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const levelSchema = levelsSchema.pick(['levelPct']);

export const useLevelForm = levelPct =>
  useSchemaForm(levelSchema, { levelPct });

export const LevelField = props => (
  <FormField
    name="levelPct"
    unit="%"
    numeric
    selectTextOnFocus
    maxLength={5}
    {...props}
  />
);
