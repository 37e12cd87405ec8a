import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActivityIndicator,
  Divider,
  Icon,
  Text,
  TouchableRipple,
} from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { STATION_KINDS } from '#rules';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { Segments } from '@/components/common/Segments';
import { StateMessage } from '@/components/common/StateMessage';
import { VehicleSwitcher } from '@/components/common/VehicleSwitcher';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import {
  useNearbyChoices,
  useNearbyStations,
  useRefreshNearby,
} from '@/hooks/useNearby';
import { useNow } from '@/hooks/useNow';
import { useOrigin } from '@/hooks/useOrigin';
import { useSettings } from '@/hooks/useSettings';
import { formatKm, joinFacts } from '@/utils/format';
import { summarize } from '@/services/stations/wording';
import { termOptions } from '@/utils/termOptions';
import { InboxPopup } from '../Inbox/InboxPopup';
import { NearbyList } from './NearbyList';
import { NearbyMap } from './NearbyMap';
import { styles } from './styles';

function TopBar() {
  const { kind, chooseKind } = useNearbyChoices();
  return (
    <View style={styles.bar}>
      <VehicleSwitcher />
      <Segments
        options={termOptions('kind', STATION_KINDS)}
        value={kind}
        onChange={chooseKind}
      />
    </View>
  );
}

/** Says what the list holds, and gives it the map's room when pressed. */
function ListHeading({ count, place, expanded, onPress }) {
  const { t } = useTranslation();
  const { kind, filters } = useNearbyChoices();
  return (
    <TouchableRipple
      role="button"
      aria-expanded={expanded}
      accessibilityHint={t(expanded ? 'home.showMap' : 'home.hideMap')}
      onPress={onPress}
    >
      <View style={styles.heading}>
        <Caption numberOfLines={2} style={styles.fill}>
          {count !== undefined && (
            <Text variant="titleSmall">{`${t(`home.count.${kind}`, { count })}  `}</Text>
          )}
          {joinFacts(
            kind === 'fuel' && t(`terms.fuelType.${filters.fuelType}`),
            t('home.within', { distance: formatKm(filters.radius) }),
            place,
          )}
        </Caption>
        <Icon source={expanded ? 'chevron-down' : 'chevron-up'} size={24} />
      </View>
    </TouchableRipple>
  );
}

function Nearby({ home, homeName }) {
  const { t } = useTranslation();
  const { filters } = useNearbyChoices();
  const [searched, setSearched] = useState(null);
  const [spot, setSpot] = useState([]);
  const [expanded, setExpanded] = useState(false);
  const centre = searched ?? home;
  const now = useNow();
  const { query, stations } = useNearbyStations(centre, now);
  const { card } = useSettings();
  const refresh = useRefreshNearby();
  const summaryOf = station =>
    summarize(station, { fuelType: filters.fuelType, card, now });
  const atSpot = stations.filter(({ id }) => spot.includes(id));

  return (
    <ScreenFrame topInset scroll={false} padded={false} savedAt={query.savedAt}>
      <TopBar />
      <Animated.View
        aria-hidden={expanded}
        style={[styles.mapArea, expanded && styles.mapAreaShut]}
      >
        <NearbyMap
          stations={stations}
          summarize={summaryOf}
          home={home}
          centre={centre}
          radiusKm={filters.radius}
          onSearch={setSearched}
          onRefresh={refresh}
          onSpot={members => setSpot(members.map(({ id }) => id))}
        />
      </Animated.View>
      <View style={styles.listArea}>
        <Divider />
        {atSpot.length > 0 ? (
          <Notice
            flush
            icon="map-marker-multiple"
            text={t('home.atSpot', { count: atSpot.length })}
            action={{ label: t('home.showAll'), onPress: () => setSpot([]) }}
            style={styles.spot}
          />
        ) : (
          <ListHeading
            count={query.data && stations.length}
            place={searched ? t('home.mapArea') : homeName}
            expanded={expanded}
            onPress={() => setExpanded(!expanded)}
          />
        )}
        <NearbyList
          query={query}
          stations={atSpot.length > 0 ? atSpot : stations}
          summarize={summaryOf}
          onRefresh={refresh}
        />
      </View>
      <InboxPopup />
    </ScreenFrame>
  );
}

/** A number that moves on with each pick of a region, also of the same one again. */
function usePickCount(region) {
  const [last, setLast] = useState({ region, count: 0 });
  if (last.region !== region) setLast({ region, count: last.count + 1 });
  return last.count;
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { origin, source, locating } = useOrigin();
  const pickCount = usePickCount(source === 'region' ? origin : null);
  const { lastCentre } = useNearbyChoices();
  // With no fix yet, or none indoors and offline, the last search still has its saved stations.
  if (origin ?? lastCentre)
    return (
      <Nearby
        key={pickCount}
        home={origin ?? lastCentre}
        homeName={origin ? null : t('home.lastSearch')}
      />
    );
  return (
    <ScreenFrame topInset padded={false}>
      <TopBar />
      {locating ? (
        <ActivityIndicator
          accessibilityLabel={t('home.locating')}
          style={styles.growing}
        />
      ) : (
        <StateMessage
          icon="map-marker-question-outline"
          title={t('home.noOrigin')}
          text={t('home.noOriginHint')}
          action={{
            label: t('region.title'),
            onPress: () => navigation.navigate('Region'),
          }}
        />
      )}
    </ScreenFrame>
  );
}
