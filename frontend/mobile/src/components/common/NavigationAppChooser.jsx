import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, List, Portal, Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/config/theme';
import { nextPlaceOf } from '@/device/navigationLinks';
import { joinFacts } from '@/utils/format';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

const COORDINATE_DIGITS = 5;

function AppRow({ app, trip, onChoose, onInstall }) {
  const { t } = useTranslation();
  const name = t(`handOff.apps.${app.id}`);
  if (!app.installed) {
    const installButton = () => (
      <ActionButton
        mode="text"
        accessibilityLabel={t('handOff.install', { app: name })}
        onPress={() => onInstall(app)}
      >
        {t('handOff.installShort')}
      </ActionButton>
    );
    return (
      <List.Item
        title={name}
        description={t('handOff.notInstalled')}
        right={app.storeUrl ? installButton : undefined}
        style={styles.row}
      />
    );
  }
  const reach =
    app.goal === trip.destination
      ? t('handOff.wholeTrip')
      : t('handOff.endsAt', { name: app.goal.name });
  const row = (title, description, url) => (
    <List.Item
      title={title}
      titleNumberOfLines={2}
      description={description}
      accessibilityRole="button"
      right={props => <List.Icon {...props} icon="open-in-new" />}
      onPress={() => onChoose({ ...app, url })}
      style={styles.row}
    />
  );
  const next = nextPlaceOf(trip);
  const hasStop = next !== trip.destination;
  const extent =
    joinFacts(hasStop && reach, !app.keepsRoads && t('handOff.ownRoads')) ||
    undefined;
  if (!app.searchUrl) return row(name, extent, app.url);
  const titled = action =>
    t('places.handOff.with', {
      app: name,
      action: t(`places.handOff.${action}`),
    });
  return (
    <>
      {row(
        titled('lookUp'),
        hasStop ? t('handOff.endsAt', { name: next.name }) : undefined,
        app.searchUrl,
      )}
      {row(titled('estimate'), extent, app.url)}
    </>
  );
}

function PlaceToEnter({ place, text }) {
  const { colors } = useTheme();
  const ink = { color: colors.onHighlight };
  return (
    <>
      <Text variant="bodyMedium">{text}</Text>
      <View
        testID="place-to-enter"
        style={[styles.place, { backgroundColor: colors.highlight }]}
      >
        <Text selectable variant="titleMedium" style={ink}>
          {place.name}
        </Text>
        <Text selectable variant="bodyMedium" style={ink}>
          {place.address ??
            [place.lat, place.lng]
              .map(degrees => degrees.toFixed(COORDINATE_DIGITS))
              .join(', ')}
        </Text>
      </View>
    </>
  );
}

/** The dialog of `useNavigationHandOff`. */
export function NavigationAppChooser({ question, onDismiss, ...actions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!question) return null;
  const { trip, only, failedApp } = question;
  const apps = question.apps.filter(({ id }) => !only || id === only);
  const next = nextPlaceOf(trip);
  const hasApp = apps.some(app => app.installed);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>
          {t(hasApp ? 'handOff.title' : 'handOff.noneTitle')}
        </Dialog.Title>
        <ScrollView>
          <View style={styles.intro}>
            {failedApp && (
              <Text accessibilityRole="alert" style={{ color: colors.error }}>
                {t('handOff.failed', { app: t(`handOff.apps.${failedApp}`) })}
              </Text>
            )}
            {trip.isTollFree && (
              <Notice icon="cash-off" text={t('handOff.tollFree')} />
            )}
            {hasApp && !next.approximate ? (
              !only && (
                <Text variant="bodyMedium">{t('handOff.remembered')}</Text>
              )
            ) : (
              <PlaceToEnter
                place={next}
                text={t(hasApp ? 'places.handOff.note' : 'handOff.none')}
              />
            )}
          </View>
          {apps.map(app => (
            <AppRow key={app.id} app={app} trip={trip} {...actions} />
          ))}
        </ScrollView>
        <Dialog.Actions>
          <ActionButton mode="text" onPress={onDismiss}>
            {t('common.close')}
          </ActionButton>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%' },
  intro: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  place: { padding: SPACE.md, borderRadius: SPACE.sm },
  row: { paddingLeft: SPACE.sm, paddingVertical: 0, minHeight: 48 },
});
