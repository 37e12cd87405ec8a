import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, Surface } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { FormField } from '@/components/common/FormField';
import { SPACE } from '@/config/theme';
import { useModelSearch } from '@/hooks/useCatalog';
import { formatNumber, joinFacts } from '@/utils/format';

const FIRST_SUGGESTIONS = 5;

const withUnit = (figure, unit) =>
  figure && `${formatNumber(figure, 1)} ${unit}`;

const describeModel = ({ maker, year, figures = {} }) =>
  joinFacts(
    maker,
    year,
    withUnit(figures.kmPerL, 'km/L'),
    withUnit(figures.batteryKWh, 'kWh'),
    withUnit(figures.kmPerKWh, 'km/kWh'),
  );

/** Free text, with the listed models that match offered beneath. */
export function ModelField({ form: { control, setValue, watch }, onPick }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const { data } = useModelSearch(typed, { powertrain: watch('powertrain') });
  const found = (typed.trim() && data?.models) || [];
  const shown = showsAll ? found : found.slice(0, FIRST_SUGGESTIONS);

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
          setValue('maker', '');
          setTyped(text);
          setShowsAll(false);
        }}
        onSubmitEditing={() => setTyped('')}
      />
      {shown.length > 0 && (
        <Surface mode="flat" elevation={2} style={styles.suggestions}>
          {shown.map(model => (
            <List.Item
              key={model.modelCode}
              role="button"
              title={model.modelName}
              titleNumberOfLines={2}
              description={describeModel(model)}
              style={styles.suggestion}
              onPress={() => {
                setTyped('');
                onPick(model);
              }}
            />
          ))}
          {shown.length < found.length && (
            <ActionButton mode="text" onPress={() => setShowsAll(true)}>
              {t('vehicles.moreModels')}
            </ActionButton>
          )}
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { borderRadius: SPACE.sm },
  suggestion: { paddingVertical: SPACE.xs },
});
