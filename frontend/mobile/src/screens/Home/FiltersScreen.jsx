import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CHARGER_SPEEDS,
  CONNECTORS,
  FUEL_TYPES,
  RADIUS_KM_RANGE,
} from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { StationFilterFields } from '@/components/common/StationFilterFields';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useNearbyChoices } from '@/hooks/useNearby';
import { formatKm } from '@/utils/format';
import { termOptions } from '@/utils/termOptions';
import { styles } from './styles';

const RADII_KM = [RADIUS_KM_RANGE.min, 2, 3, 5, 7, 10, 15, RADIUS_KM_RANGE.max];

/** Each change applies at once, so going back loses nothing. */
export function FiltersScreen({ navigation }) {
  const { t } = useTranslation();
  const { kind, filters, chooseFilters } = useNearbyChoices();
  const field = name => ({
    label: t(`filters.${name}`),
    value: filters[name],
    onChange: value => chooseFilters({ ...filters, [name]: value }),
  });
  const footer = (
    <View style={styles.pair}>
      <ActionButton mode="outlined" onPress={() => chooseFilters({})}>
        {t('filters.reset')}
      </ActionButton>
      <ActionButton style={styles.fill} onPress={navigation.goBack}>
        {t('filters.show')}
      </ActionButton>
    </View>
  );
  return (
    <ScreenFrame footer={footer}>
      {kind === 'fuel' ? (
        <ChoiceChips
          {...field('fuelType')}
          options={termOptions('fuelType', FUEL_TYPES)}
        />
      ) : (
        <>
          <SwitchRow {...field('availableOnly')} />
          <ChoiceChips
            multiple
            {...field('connectors')}
            options={termOptions('connector', CONNECTORS)}
          />
          <ChoiceChips
            {...field('speed')}
            options={[
              { value: undefined, label: t('common.any') },
              ...termOptions('speed', CHARGER_SPEEDS),
            ]}
          />
        </>
      )}
      <ChoiceChips
        {...field('radius')}
        options={RADII_KM.map(value => ({ value, label: formatKm(value) }))}
      />
      <StationFilterFields
        kind={kind}
        value={filters}
        onChange={chooseFilters}
      />
    </ScreenFrame>
  );
}
