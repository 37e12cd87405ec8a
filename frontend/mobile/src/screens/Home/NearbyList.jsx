import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { StationRow } from '@/components/cards/StationRow';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { Segments } from '@/components/common/Segments';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { useNearbyChoices } from '@/hooks/useNearby';
import { useOrigin } from '@/hooks/useOrigin';
import { useUnplacedStations } from '@/hooks/useUnplacedStations';
import { formatKm, formatNumber, joinFacts } from '@/utils/format';
import { brandOf, describeSpeeds } from '@/services/stations/wording';
import { styles } from './styles';
import { UnplacedStations } from './UnplacedStations';

function Controls() {
  const { regionName } = useOrigin();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sort, chooseSort, canSortByDistance, changedFilterCount } =
    useNearbyChoices();
  return (
    <View style={[styles.bar, styles.controls]}>
      {canSortByDistance ? (
        <Segments
          options={['price', 'distance'].map(value => ({
            value,
            label: t(`home.sort.${value}`),
          }))}
          value={sort}
          onChange={chooseSort}
        />
      ) : (
        <ActionButton
          mode="outlined"
          icon="map-marker-outline"
          style={styles.shrinking}
          accessibilityHint={t('region.title')}
          onPress={() => navigation.navigate('Region')}
        >
          {regionName ?? t('region.title')}
        </ActionButton>
      )}
      <ActionButton
        mode={changedFilterCount ? 'contained-tonal' : 'text'}
        icon="tune-variant"
        onPress={() => navigation.navigate('Filters')}
      >
        {changedFilterCount
          ? `${t('filters.title')} ${changedFilterCount}`
          : t('filters.title')}
      </ActionButton>
    </View>
  );
}

function NoStations({ isCached }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      title={t('home.empty')}
      text={t(isCached ? 'home.emptyOffline' : 'home.emptyHint')}
      action={{
        label: t('home.changeFilters'),
        onPress: () => navigation.navigate('Filters'),
      }}
    />
  );
}

export function NearbyList({ query, stations, summarize, onRefresh }) {
  const { t } = useTranslation();
  const { kind, sort, filters, lastCentre, canSortByDistance } =
    useNearbyChoices();
  const { data } = query;
  const districts = useUnplacedStations();
  // Only a pull shows the spinner: the list also reloads by itself.
  const [isPulled, setIsPulled] = useState(false);
  async function refresh() {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  const factsOf = station =>
    joinFacts(
      canSortByDistance && formatKm(station.distanceKm),
      brandOf(station),
      station.isSelf && t('station.self'),
      station.speeds && describeSpeeds(station),
    );
  const shortened = data?.total > data?.stations.length && (
    <Caption style={styles.listFoot}>
      {t('home.shortened', {
        shown: formatNumber(data.stations.length),
        total: formatNumber(data.total),
      })}
    </Caption>
  );
  const savedOnly = data?.savedAt && stations.length > 0 && (
    <Caption variant="bodySmall" style={styles.listHead}>
      {t('home.savedOnly')}
    </Caption>
  );
  return (
    <>
      <Controls />
      <Divider />
      {data ? (
        <FlatList
          // Another search or order starts from its top.
          key={JSON.stringify([kind, sort, filters, lastCentre])}
          testID="nearby-list"
          data={stations}
          extraData={summarize}
          contentContainerStyle={styles.growing}
          renderItem={({ item }) => (
            <StationRow
              station={item}
              facts={factsOf(item)}
              summary={summarize(item)}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            districts.length > 0 ? (
              <Caption style={styles.listFoot}>
                {t('places.unplaced.only')}
              </Caption>
            ) : (
              <NoStations isCached={Boolean(data.savedAt)} />
            )
          }
          refreshing={isPulled}
          onRefresh={refresh}
          ListHeaderComponent={savedOnly || null}
          ListFooterComponent={
            <>
              {shortened}
              <UnplacedStations districts={districts} summarize={summarize} />
            </>
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.growing}>
          <ServerData query={query} />
        </ScrollView>
      )}
    </>
  );
}
