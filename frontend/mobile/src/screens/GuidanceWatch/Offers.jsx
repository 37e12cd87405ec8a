import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { NearestRow } from '@/components/cards/NearestRow';
import { StopRow } from '@/components/cards/StopRow';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ServerData } from '@/components/common/ServerData';
import { areOffersCurrent } from '@/services/guidance/statusRules';
import { formatPct } from '@/services/planning/wording';
import { formatKm, formatTime } from '@/utils/format';
import { styles } from './styles';

function SwitchMark() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paint = { backgroundColor: colors.primary, color: colors.onPrimary };
  return (
    <Text variant="labelLarge" style={[styles.switch, paint]}>
      {t('watch.switch')}
    </Text>
  );
}

function OfferList({ controls }) {
  const { t } = useTranslation();
  const { watch, now, isRerouting } = controls;
  const { trip } = watch;
  const { choices, nearest, directPct, at } = trip.offers;
  const isCurrent = areOffersCurrent(watch, now);
  const caveat = isCurrent
    ? !trip.position && trip.phase === 'driving' && t('watch.fromStart')
    : t('watch.notRefreshed', { time: formatTime(at) });
  // The car has moved on from where an old list was measured.
  const headlineOf = ({ toStopKm, arriveLevelPct }) =>
    t(isCurrent ? 'watch.ahead' : 'watch.wasAhead', {
      km: formatKm(toStopKm),
      level: formatPct(arriveLevelPct),
      time: formatTime(at),
    });
  return (
    <>
      {caveat ? <Caption>{caveat}</Caption> : null}
      {isCurrent && directPct !== null && (
        <Notice
          icon="flag-checkered"
          text={t('watch.direct', { level: formatPct(directPct) })}
          action={{ label: t('watch.skipIt'), onPress: controls.skipStop }}
        />
      )}
      {directPct === null && choices.length === 0 && (
        <Notice icon="alert-outline" text={t('watch.noneInReach')} />
      )}
      <View style={styles.bleed}>
        {choices.map(choice => (
          <Fragment key={choice.stopStationId}>
            <Divider />
            <StopRow
              role="button"
              testID="replacement"
              choice={choice}
              headline={headlineOf(choice)}
              isCountOld={!isCurrent}
              aside={<SwitchMark />}
              disabled={isRerouting}
              onPress={() => controls.switchToChoice(choice)}
            />
          </Fragment>
        ))}
        {nearest.map(station => (
          <NearestRow
            key={station.id}
            station={station}
            aside={<SwitchMark />}
            onPress={() => controls.switchToNearest(station)}
          />
        ))}
      </View>
    </>
  );
}

/** The three best other stops from where the car is, or else the nearest. A tap anywhere on one switches to it. */
export function Offers({ controls }) {
  const { t } = useTranslation();
  const { watch, searchAgain } = controls;
  const query = {
    data: watch.trip.offers,
    error: watch.offersFailure,
    retry: searchAgain,
  };
  return (
    <View style={styles.group}>
      <SectionTitle>{t('watch.alternatives')}</SectionTitle>
      <ServerData query={query}>
        {() => <OfferList controls={controls} />}
      </ServerData>
    </View>
  );
}
