import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, Surface } from 'react-native-paper';
import { FormField } from '@/components/common/FormField';
import { SPACE } from '@/config/theme';
import { useModelSearch } from '@/hooks/useCatalog';

const MAX_SUGGESTIONS = 5;

/** Free text, with the listed models that match offered beneath. Picking one also sets `modelCode`. */
export function ModelField({ form: { control, setValue, watch } }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { data } = useModelSearch(typed);
  const suggestions =
    (typed.trim() && data?.models.slice(0, MAX_SUGGESTIONS)) || [];

  function pick({ modelCode, modelName }) {
    setValue('modelName', modelName, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setValue('modelCode', modelCode, { shouldDirty: true });
    setTyped('');
  }
  return (
    <View>
      <FormField
        control={control}
        name="modelName"
        label={t('vehicles.modelName')}
        hint={t(
          watch('modelCode') ? 'vehicles.modelListed' : 'vehicles.modelHint',
        )}
        autoCorrect={false}
        onChangeText={text => {
          setValue('modelCode', '');
          setTyped(text);
        }}
        onSubmitEditing={() => setTyped('')}
      />
      {suggestions.length > 0 && (
        <Surface mode="flat" elevation={2} style={styles.suggestions}>
          {suggestions.map(model => (
            <List.Item
              key={model.modelCode}
              role="button"
              title={model.modelName}
              titleNumberOfLines={2}
              description={model.maker}
              style={styles.suggestion}
              onPress={() => pick(model)}
            />
          ))}
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { borderRadius: SPACE.sm },
  suggestion: { paddingVertical: SPACE.xs },
});
