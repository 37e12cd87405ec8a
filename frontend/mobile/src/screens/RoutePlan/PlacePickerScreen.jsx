import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator, Divider, List } from 'react-native-paper';
import { straightKm } from '#rules';
import { IconAction } from '@/components/common/IconAction';
import { LinkRow } from '@/components/common/LinkRow';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { regionNameIn, REGIONS } from '@/config/regions';
import { usePlaceSearch } from '@/hooks/useCatalog';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useToast } from '@/hooks/useToast';
import { formatKm, joinFacts } from '@/utils/format';
import { placeKey } from '@/services/planning/rules';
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
};

/** An estimate keeps its address, which a navigation app can look up. The distance and the match were only for this search. */
function asTripEnd({ distanceKm, match, ...place }) {
  const { kind, name, region, accuracy = 'exact' } = place;
  if (accuracy === 'exact' || !['address', 'fuel'].includes(kind)) return place;
  // A station's region is its address.
  const address = kind === 'fuel' ? region : `${region} ${name}`.trim();
  return { ...place, address, approximate: true };
}

function PlaceRow({ place, icon, from, onChoose, children }) {
  const { t } = useTranslation();
  const away =
    from && t('plan.straight', { distance: formatKm(straightKm(from, place)) });
  const facts = joinFacts(place.region, away);
  const accuracy = place.accuracy && t(`places.accuracy.${place.accuracy}`);
  return (
    <View style={styles.placeRow}>
      <LinkRow
        icon={icon ?? KIND_ICONS[place.kind] ?? 'map-marker-outline'}
        title={place.name}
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

const isGuess = ({ match }) => match === 'partial' || match === 'corrected';

/** The places of that name, and then the guesses, which a driver must not take for them. */
function Results({ places, onMap, ...rowProps }) {
  const { t } = useTranslation();
  const mapAction = { label: t('plan.picker.onMap'), onPress: onMap };
  if (places.length === 0)
    return (
      <StateMessage
        icon="map-search-outline"
        title={t('plan.picker.noMatch')}
        text={t('places.noMatchText')}
        action={mapAction}
      />
    );
  const matches = places.filter(place => !isGuess(place));
  const guesses = places.filter(isGuess);
  const rowOf = place => (
    <PlaceRow key={place.name + placeKey(place)} place={place} {...rowProps} />
  );
  return (
    <>
      {matches.map(rowOf)}
      {guesses.length > 0 && (
        <Notice
          flush
          icon="help-circle-outline"
          text={t(
            matches.length > 0 ? 'places.alsoGuesses' : 'places.onlyGuesses',
          )}
          action={mapAction}
        />
      )}
      {guesses.map(rowOf)}
    </>
  );
}

/** Something to tap before there is a recent place. */
function MainCities(rowProps) {
  const { t, i18n } = useTranslation();
  const { from } = rowProps;
  return (
    <>
      <List.Subheader>{t('plan.picker.cities')}</List.Subheader>
      {REGIONS.filter(city => !from || placeKey(city) !== placeKey(from)).map(
        city => (
          <PlaceRow
            key={city.name}
            place={{
              name: regionNameIn(i18n.language, city),
              lat: city.lat,
              lng: city.lng,
            }}
            {...rowProps}
          />
        ),
      )}
    </>
  );
}

/** Chooses one `end` of the trip: by search, from the recent ones, on the map, or where the driver is. */
export function PlacePickerScreen({
  navigation,
  route: {
    params: { end },
  },
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const [text, setText] = useState('');

  const { origin: here, locating, refresh } = useOrigin();
  const { draft, recents, change, forget } = usePlanDraft();
  const from = end === 'destination' ? (draft.origin ?? here) : here;
  const search = usePlaceSearch(text, from);
  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`plan.ends.${end}`) });
  }, [navigation, t, end]);

  function choose(place) {
    change({ [end]: place });
    navigation.goBack();
  }

  async function startHere() {
    const { position, permission } = await refresh({ ask: true });
    if (!position)
      toast(
        t(
          permission === 'granted'
            ? 'plan.picker.noFix'
            : 'plan.picker.noPosition',
        ),
      );
    else if (navigation.isFocused()) choose(null);
  }

  const pointOnMap = () => navigation.navigate('MapPoint', { end });
  const rowProps = { from, onChoose: choose };

  return (
    <ScreenFrame padded={false}>
      <SearchField
        autoFocus
        maxLength={100}
        label={t('places.search')}
        value={text}
        onChange={setText}
        style={styles.search}
      />
      {text.trim() ? (
        <ServerData query={search}>
          {({ places }) => (
            <Results places={places} onMap={pointOnMap} {...rowProps} />
          )}
        </ServerData>
      ) : (
        <>
          {end === 'origin' && (
            <LinkRow
              icon="crosshairs-gps"
              title={t('plan.here')}
              {...(locating && {
                description: t('plan.locating'),
                right: props => <ActivityIndicator {...props} />,
              })}
              onPress={startHere}
            />
          )}
          <LinkRow
            icon="map-outline"
            title={t('plan.picker.onMap')}
            onPress={pointOnMap}
          />
          <Divider />
          {recents.length > 0 ? (
            <List.Subheader>{t('plan.picker.recent')}</List.Subheader>
          ) : (
            <MainCities
              {...rowProps}
              from={end === 'destination' ? from : null}
            />
          )}
          {recents.map(place => (
            <PlaceRow
              key={placeKey(place)}
              place={place}
              icon="history"
              {...rowProps}
            >
              <IconAction
                icon="close"
                size={20}
                label={t('plan.picker.forget', { name: place.name })}
                onPress={() => forget(place)}
              />
            </PlaceRow>
          ))}
        </>
      )}
    </ScreenFrame>
  );
}
