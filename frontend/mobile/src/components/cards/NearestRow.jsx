import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/common/LinkRow';
import { formatKm, joinFacts } from '@/utils/format';
import { describeUnitPrice } from '@/services/planning/wording';

/** A station of a plan's `nearest` list. It has not been routed, so its distance says "straight line". */
export function NearestRow({ station }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { kind, name, straightKm, unitPriceWon, available } = station;
  return (
    <LinkRow
      icon={kind === 'fuel' ? 'gas-station' : 'ev-station'}
      title={name}
      description={joinFacts(
        t('plan.straight', { distance: formatKm(straightKm) }),
        describeUnitPrice(kind, unitPriceWon) ?? t('result.priceUnknown'),
        kind === 'charge' &&
          (available
            ? t('result.freeChargers', { count: available })
            : t('result.noneKnownFree')),
      )}
      onPress={() =>
        navigation.navigate('StationDetail', { stationId: station.id })
      }
    />
  );
}
