import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { straightKm } from '#rules';
import { LinkRow } from '@/components/common/LinkRow';
import { formatKm, joinFacts } from '@/utils/format';
import { styles } from './styles';

const KIND_ICONS = {
  station: 'train',
  airport: 'airplane',
  road: 'road-variant',
  restArea: 'coffee-outline',
  address: 'home-outline',
  fuel: 'gas-station-outline',
  charge: 'ev-station',
  interchange: 'highway',
  toll_booth: 'boom-gate-outline',
  apartments: 'home-city-outline',
  hotel: 'bed-outline',
  school: 'school-outline',
  shop: 'storefront-outline',
  camp_site: 'tent',
  parking: 'parking',
  hospital: 'hospital-box-outline',
  point: 'crosshairs',
};

/** An estimate keeps its address, which a navigation app can look up. The distance and the match were only for this search. */
function asTripEnd({ distanceKm, match, ...place }) {
  const { kind, name, region, accuracy = 'exact' } = place;
  if (accuracy === 'exact' || !['address', 'fuel'].includes(kind)) return place;
  // A station's region is its address.
  const address = kind === 'fuel' ? region : `${region} ${name}`.trim();
  return { ...place, address, approximate: true };
}

export function PlaceRow({ place, title, icon, from, onChoose, children }) {
  const { t } = useTranslation();
  const away =
    from && t('plan.straight', { distance: formatKm(straightKm(from, place)) });
  const facts = joinFacts(title && place.name, place.region, away);
  const accuracy = place.accuracy && t(`places.accuracy.${place.accuracy}`);
  return (
    <View style={styles.placeRow}>
      <LinkRow
        icon={icon ?? KIND_ICONS[place.kind] ?? 'map-marker-outline'}
        title={title ?? place.name}
        description={[facts, accuracy].filter(Boolean).join('\n')}
        descriptionNumberOfLines={4}
        right={undefined}
        style={styles.fill}
        onPress={() => onChoose(asTripEnd(place))}
      />
      {children}
    </View>
  );
}
