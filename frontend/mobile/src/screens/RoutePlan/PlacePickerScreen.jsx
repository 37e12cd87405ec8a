import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Divider, List } from 'react-native-paper';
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
import { callsIn, placeKey, viaLetter } from '@/services/planning/routeRules';
import { describePoint } from '@/services/planning/wording';
import { PlaceRow } from './PlaceRow';
import { SAVED_ICONS } from './savedIcons';
import { styles } from './styles';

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

/** Home and Work. One that is not saved yet asks for itself. */
function SavedPlaces({ onEdit, ...rowProps }) {
  const { t } = useTranslation();
  const { savedPlaces } = usePlanDraft();
  return Object.entries(savedPlaces).map(([end, place]) =>
    place ? (
      <PlaceRow
        key={end}
        place={place}
        title={t(`plan.ends.${end}`)}
        icon={SAVED_ICONS[end]}
        {...rowProps}
      >
        <IconAction
          icon="pencil-outline"
          size={20}
          label={t(`plan.saved.change.${end}`)}
          onPress={() => onEdit(end)}
        />
      </PlaceRow>
    ) : (
      <LinkRow
        key={end}
        icon={SAVED_ICONS[end]}
        title={t(`plan.saved.set.${end}`)}
        onPress={() => onEdit(end)}
      />
    ),
  );
}

/** Fills a slot of `usePlanDraft`: by search, from the saved and recent places, on the map, or where the driver is. */
export function PlacePickerScreen({ navigation, route: { params: slot } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [text, setText] = useState('');

  const { origin: here, locating, refresh } = useOrigin();
  const { draft, savedPlaces, recents, setPlace, forget } = usePlanDraft();
  const { end } = slot;
  const [index] = useState(slot.index ?? draft.via.length);
  const isSaving = end in savedPlaces;
  const isCall = !isSaving && end !== 'origin';
  // A search leans towards the place that the driver would come from.
  const from = (isCall && (callsIn(draft)[index - 1] ?? draft.origin)) || here;
  const search = usePlaceSearch(text, from);
  const title = t(isSaving ? `plan.saved.set.${end}` : `plan.ends.${end}`, {
    letter: viaLetter(index),
  });
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  function choose(place) {
    setPlace(slot, place);
    navigation.goBack();
  }

  async function chooseHere() {
    const { position, permission } = await refresh({ ask: true });
    if (!position)
      toast(
        t(
          permission === 'granted'
            ? 'plan.picker.noFix'
            : 'plan.picker.noPosition',
        ),
      );
    else if (navigation.isFocused())
      choose(
        isSaving
          ? {
              name: describePoint(t, position),
              lat: position.lat,
              lng: position.lng,
            }
          : null,
      );
  }

  const pointOnMap = () => navigation.navigate('MapPoint', slot);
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
          {!isSaving && (
            <SavedPlaces
              onEdit={saved => navigation.push('PlacePicker', { end: saved })}
              {...rowProps}
            />
          )}
          {!isCall && (
            <LinkRow
              icon="crosshairs-gps"
              title={t('plan.here')}
              {...(locating && {
                description: t('plan.locating'),
                right: props => <ActivityIndicator {...props} />,
              })}
              onPress={chooseHere}
            />
          )}
          <LinkRow
            icon="map-outline"
            title={t('plan.picker.onMap')}
            onPress={pointOnMap}
          />
          {savedPlaces[end] && (
            <LinkRow
              icon="delete-outline"
              title={t('plan.saved.remove', { name: savedPlaces[end].name })}
              right={undefined}
              onPress={() => choose(null)}
            />
          )}
          <Divider />
          {recents.length > 0 ? (
            <List.Subheader>{t('plan.picker.recent')}</List.Subheader>
          ) : (
            !isSaving && (
              <MainCities {...rowProps} from={isCall ? from : null} />
            )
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
