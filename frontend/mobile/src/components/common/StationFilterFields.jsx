import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FUEL_BRANDS, STATION_TYPES } from '#rules';
import { SPACE } from '@/config/theme';
import { useFees } from '@/hooks/useCatalog';
import { termOptions } from '@/utils/termOptions';
import { ActionButton } from './ActionButton';
import { ChoiceChips } from './ChoiceChips';
import { ServerData } from './ServerData';
import { SwitchRow } from './SwitchRow';

const OPERATORS_AT_FIRST = 9;

function OperatorChips({ value = [], onChange }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <ServerData query={useFees()}>
      {({ operators }) => {
        const shown = operators.filter(
          ({ id }, index) =>
            showsAll || index < OPERATORS_AT_FIRST || value.includes(id),
        );
        return (
          <View>
            <ChoiceChips
              multiple
              label={t('filters.operators')}
              options={shown.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={value}
              onChange={onChange}
            />
            {shown.length < operators.length && (
              <ActionButton mode="text" onPress={() => setShowsAll(true)}>
                {t('filters.allOperators', { count: operators.length })}
              </ActionButton>
            )}
          </View>
        );
      }}
    </ServerData>
  );
}

/** The filters on a station itself, which nearby search and route planning share. */
export function StationFilterFields({ kind, value = {}, onChange }) {
  const { t } = useTranslation();
  const field = name => ({
    label: t(`filters.${name}`),
    value: value[name],
    onChange: chosen => onChange({ ...value, [name]: chosen }),
  });
  if (kind === 'fuel')
    return (
      <View style={styles.fields}>
        <View>
          <SwitchRow {...field('self')} />
          <SwitchRow {...field('carWash')} />
          <SwitchRow {...field('store')} />
        </View>
        <ChoiceChips
          multiple
          {...field('brands')}
          options={termOptions('brand', FUEL_BRANDS)}
        />
      </View>
    );
  return (
    <View style={styles.fields}>
      <SwitchRow {...field('highway')} />
      <ChoiceChips
        {...field('parkingFee')}
        options={[
          { value: undefined, label: t('common.any') },
          ...termOptions('parkingFee', ['free', 'paid']),
        ]}
      />
      <OperatorChips {...field('operators')} />
      <ChoiceChips
        multiple
        {...field('stationTypes')}
        options={termOptions('stationType', STATION_TYPES)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.md } });
