import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { FieldProblem } from './FieldProblem';

/** An outlined input of a `useSchemaForm` form. It holds text; the schema reads numbers from it. */
export function FormField({
  control,
  name,
  label,
  unit,
  numeric,
  hint,
  style,
  onChangeText,
  ...props
}) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={style}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        testID={`field-${name}`}
        label={label}
        accessibilityLabel={label}
        value={String(field.value ?? '')}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={field.onBlur}
        error={Boolean(error)}
        inputMode={numeric ? 'decimal' : undefined}
        right={unit && <TextInput.Affix text={unit} />}
        {...props}
      />
      <FieldProblem error={error} />
      {hint && !error ? <HelperText type="info">{hint}</HelperText> : null}
    </View>
  );
}
