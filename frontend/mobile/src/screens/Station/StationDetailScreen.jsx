import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { straightKm } from '#rules';
import { StationBadges } from '@/components/cards/StationBadges';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { NavigationAppChooser } from '@/components/common/NavigationAppChooser';
import { Notice } from '@/components/common/Notice';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useNavigationHandOff } from '@/hooks/useNavigationHandOff';
import { useOrigin } from '@/hooks/useOrigin';
import { useReports } from '@/hooks/useReports';
import { useStation } from '@/hooks/useStation';
import { formatKm, joinFacts } from '@/utils/format';
import { brandOf } from '@/services/stations/wording';
import { ChargeDetails } from './ChargeDetails';
import { FavoriteSettings, FavoriteStar } from './FavoriteControls';
import { FuelDetails } from './FuelDetails';
import { styles } from './styles';

function Heading({ station }) {
  const { t } = useTranslation();
  const { origin, source } = useOrigin();
  const { name, address, kind, stationType, parkingFee, hoursText, isHighway } =
    station;
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <Text variant="headlineSmall" role="heading" style={styles.fill}>
          {name}
        </Text>
        <FavoriteStar station={station} />
      </View>
      <Caption>
        {joinFacts(
          source === 'gps' &&
            station.lat !== null &&
            formatKm(straightKm(origin, station)),
          brandOf(station),
          isHighway && t('station.restArea'),
        )}
      </Caption>
      {address ? <Caption selectable>{address}</Caption> : null}
      {kind === 'charge' && (
        <Caption>
          {joinFacts(
            stationType !== 'other' && t(`terms.stationType.${stationType}`),
            t(`terms.parkingFee.${parkingFee}`),
            hoursText || t('station.hoursUnknown'),
          )}
        </Caption>
      )}
      <StationBadges station={station} />
    </View>
  );
}

function Actions({
  station: { id, kind, name, address, lat, lng, approximate },
  navigation,
}) {
  const { t } = useTranslation();
  const { navigateTo, chooser } = useNavigationHandOff();
  return (
    <View style={styles.row}>
      <ActionButton
        mode="outlined"
        onPress={() =>
          navigation.navigate('Report', { station: { id, kind, name } })
        }
      >
        {t('report.open')}
      </ActionButton>
      <ActionButton
        icon="navigation-variant"
        style={styles.fill}
        onPress={() =>
          navigateTo({ destination: { name, address, lat, lng, approximate } })
        }
      >
        {t('station.navigate')}
      </ActionButton>
      <NavigationAppChooser {...chooser} />
    </View>
  );
}

export function StationDetailScreen({
  navigation,
  route: {
    params: { stationId },
  },
}) {
  const { t } = useTranslation();
  const query = useStation(stationId);
  const { queuedCount } = useReports(stationId);
  const kind = query.data?.kind;
  useEffect(() => {
    if (kind) navigation.setOptions({ title: t(`station.titles.${kind}`) });
  }, [kind, navigation, t]);

  if (query.error?.code === 'stationNotFound')
    return (
      <ScreenFrame>
        <StateMessage
          icon="map-marker-off-outline"
          title={t('station.delisted')}
          text={t('station.delistedHint')}
          action={{
            label: t('favorites.find'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      </ScreenFrame>
    );
  const Details = kind === 'fuel' ? FuelDetails : ChargeDetails;
  return (
    <ScreenFrame
      savedAt={query.savedAt}
      footer={
        query.data && <Actions station={query.data} navigation={navigation} />
      }
    >
      <ServerData query={query}>
        {station => (
          <>
            <Heading station={station} />
            {(station.approximate || station.lat === null) && (
              <Notice
                icon="map-marker-question-outline"
                text={t(
                  station.approximate
                    ? 'places.approximateNote'
                    : 'places.unplacedNote',
                )}
              />
            )}
            {station.sanctionListed && (
              <Notice icon="alert-outline" text={t('station.sanctionedNote')} />
            )}
            {queuedCount > 0 && (
              <Notice
                icon="clock-outline"
                text={t('report.waiting', { count: queuedCount })}
              />
            )}
            <Details station={station}>
              <FavoriteSettings station={station} />
            </Details>
          </>
        )}
      </ServerData>
    </ScreenFrame>
  );
}
