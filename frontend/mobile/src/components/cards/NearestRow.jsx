import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { LinkRow } from '@/components/common/LinkRow';
import { describeUnitPrice } from '@/services/planning/wording';
import { formatKm, joinFacts } from '@/utils/format';

function describeStation(t, station) {
  const { kind, state, roadKm, straightKm, unitPriceWon, available } = station;
  return joinFacts(
    roadKm === null
      ? t('plan.straight', { distance: formatKm(straightKm) })
      : formatKm(roadKm),
    state !== 'usable' && t(`noStop.states.${state}`),
    state === 'usable' &&
      kind === 'charge' &&
      t('result.freeChargers', { count: available }),
    describeUnitPrice(kind, unitPriceWon),
    station.approximate && t('places.approximate'),
  );
}

/**
 * A station of a plan's `nearest` list: how far it is by road, and whether the car can get there and use it.
 * It opens the station unless given `onPress`, and `aside` takes the chevron's place.
 */
export function NearestRow({ station, aside, onPress }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { id, kind, name, inReach } = station;
  const description = describeStation(t, station);
  const warning = inReach === false && t('noStop.outOfReach');
  const mark = warning ? <Badge tone="bad" label={warning} /> : aside;
  return (
    <LinkRow
      icon={kind === 'fuel' ? 'gas-station' : 'ev-station'}
      title={name}
      description={description}
      descriptionNumberOfLines={4}
      accessibilityLabel={[name, warning, description]
        .filter(Boolean)
        .join(', ')}
      {...(mark && { right: () => <View style={styles.centred}>{mark}</View> })}
      onPress={
        onPress ??
        (() => navigation.navigate('StationDetail', { stationId: id }))
      }
    />
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
