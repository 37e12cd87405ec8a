import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { StationRow } from '@/components/cards/StationRow';
import { Notice } from '@/components/common/Notice';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/config/theme';
import { useFavoriteStations } from '@/hooks/useFavorites';
import { useNow } from '@/hooks/useNow';
import { useVehicles } from '@/hooks/useVehicles';
import { formatWon, joinFacts } from '@/utils/format';
import { brandOf, summarize } from '@/services/stations/wording';

function FavoriteRow({ favorite, now }) {
  const { t } = useTranslation();
  const { active } = useVehicles();
  const {
    station,
    stationId,
    kind,
    nickname,
    fuelType,
    targetPrice,
    notifyFreeSlot,
  } = favorite;
  const name = station?.name ?? favorite.name ?? t(`station.titles.${kind}`);
  const summary =
    station &&
    summarize(station, {
      fuelType,
      now,
      need: { connectors: active?.connectors },
    });
  return (
    <StationRow
      station={station ?? { id: stationId }}
      title={nickname || name}
      facts={joinFacts(
        nickname ? name : station && brandOf(station),
        fuelType && t(`terms.fuelType.${fuelType}`),
      )}
      note={
        targetPrice
          ? t('favorites.targetNote', { price: formatWon(targetPrice) })
          : notifyFreeSlot && t('favorites.freeSlotNote')
      }
      // This reply has a station's chargers but not its fees.
      summary={
        summary && kind === 'charge' ? { ...summary, price: null } : summary
      }
    />
  );
}

export function FavoritesScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const { favorites, query, remove } = useFavoriteStations();
  const isCurrent = query.data && !query.savedAt && !query.refreshing;

  const renderItem = ({ item }) =>
    isCurrent && !item.station ? (
      <Notice
        style={styles.gone}
        text={t('favorites.gone', {
          name: item.nickname || item.name || t(`station.titles.${item.kind}`),
        })}
        action={{
          label: t('favorites.removeConfirm'),
          onPress: () => remove(item.stationId),
        }}
      />
    ) : (
      <FavoriteRow favorite={item} now={now} />
    );
  return (
    <ScreenFrame scroll={false} padded={false} savedAt={query.savedAt}>
      {query.error && query.error.kind !== 'unreachable' && (
        <Notice
          flush
          text={query.error.message}
          action={{ label: t('common.retry'), onPress: query.retry }}
        />
      )}
      <FlatList
        data={favorites}
        keyExtractor={({ stationId }) => stationId}
        renderItem={renderItem}
        contentContainerStyle={styles.growing}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StateMessage
            icon="star-outline"
            title={t('favorites.empty')}
            text={t('favorites.emptyHint')}
            action={{
              label: t('favorites.find'),
              onPress: () => navigation.navigate('Home'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  gone: { margin: SPACE.sm },
});
