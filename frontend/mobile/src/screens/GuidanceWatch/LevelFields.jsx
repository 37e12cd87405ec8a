import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { levelsSchema } from '#rules';
import { FormField } from '@/components/common/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const { levelPct } = levelsSchema.fields;

/** A form with a field for each store of `levels`, which are its first values. */
export const useLevelsForm = (levels, { isOptional } = {}) =>
  useSchemaForm(
    object(
      Object.fromEntries(
        Object.keys(levels).map(kind => [
          kind,
          isOptional ? levelPct.notRequired() : levelPct,
        ]),
      ),
    ),
    levels,
  );

/** The battery's field, then the tank's. `moment` is now, arrived or leaving. */
export function LevelFields({ levels, moment, autoFocus, ...props }) {
  const { t } = useTranslation();
  return Object.keys(levels)
    .sort()
    .map((kind, index) => (
      <FormField
        key={kind}
        name={kind}
        label={t(`watch.field.${moment}.${kind}`)}
        unit="%"
        numeric
        selectTextOnFocus
        maxLength={5}
        autoFocus={autoFocus && index === 0}
        {...props}
      />
    ));
}
