import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips } from './ChoiceChips';
import { FieldProblem } from './FieldProblem';

/** ChoiceChips as a field of a `useSchemaForm` form. */
export function FormChoices({ control, name, onChange, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <ChoiceChips
        {...props}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
      <FieldProblem error={fieldState.error} padding="none" />
    </View>
  );
}
