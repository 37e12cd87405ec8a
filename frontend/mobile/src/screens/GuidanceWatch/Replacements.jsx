import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator, Divider, Text, useTheme } from 'react-native-paper';
import { NearestRow } from '@/components/cards/NearestRow';
import { StopRow } from '@/components/cards/StopRow';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ServerData } from '@/components/common/ServerData';
import { hasArrived } from '@/services/guidance/rules';
import { formatPct } from '@/services/planning/wording';
import { formatKm } from '@/utils/format';
import { styles } from './styles';

function ChoiceList({ choices, awaitedId, switchTo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paint = { backgroundColor: colors.primary, color: colors.onPrimary };
  return choices.map(choice => (
    <Fragment key={choice.stopStationId}>
      <Divider />
      <StopRow
        role="button"
        testID="replacement"
        choice={choice}
        headline={t('watch.ahead', {
          km: formatKm(choice.toStopKm),
          level: formatPct(choice.arriveLevelPct),
        })}
        aside={
          choice.stopStationId === awaitedId ? (
            <ActivityIndicator
              accessibilityLabel={t('common.loading')}
              style={styles.switch}
            />
          ) : (
            <Text variant="labelLarge" style={[styles.switch, paint]}>
              {t('watch.switch')}
            </Text>
          )
        }
        disabled={awaitedId !== null}
        onPress={() => switchTo(choice)}
      />
    </Fragment>
  ));
}

/** The three best other stops from where the car is. A tap anywhere on one switches to it. */
export function Replacements({ watching, switching }) {
  const { t } = useTranslation();
  const { current: watch, replacements, searchAgain } = watching;
  const { choices, nearest, direct, failure } = replacements;

  const isPlaced = watch.position || hasArrived(watch);
  const caveat = (!isPlaced && 'fromStart') || (failure && 'notRefreshed');
  return (
    <View style={styles.group}>
      <SectionTitle>{t('watch.alternatives')}</SectionTitle>
      <ServerData query={{ data: choices, error: failure, retry: searchAgain }}>
        {() => (
          <>
            {caveat ? <Caption>{t(`watch.${caveat}`)}</Caption> : null}
            {direct && (
              <Notice
                icon="flag-checkered"
                text={t('watch.direct', {
                  level: formatPct(direct.destinationLevelPct),
                })}
                action={{
                  label: t('watch.skipStop'),
                  onPress: () => switching.skipStop(direct),
                }}
              />
            )}
            {!direct && choices.length === 0 && (
              <Notice
                icon="alert-outline"
                text={t(
                  watch.outOfReachAt
                    ? 'watch.noneInReach'
                    : 'watch.noneInRange',
                )}
              />
            )}
            <View style={styles.bleed}>
              <ChoiceList choices={choices} {...switching} />
              {nearest.map(station => (
                <NearestRow key={station.id} station={station} />
              ))}
            </View>
          </>
        )}
      </ServerData>
    </View>
  );
}
