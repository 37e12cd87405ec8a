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
import { formatKm } from '@/utils/format';
import { formatPct } from '@/services/planning/wording';
import { styles } from './styles';

function ChoiceList({ choices, onSwitch }) {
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
          <Text variant="labelLarge" style={[styles.switch, paint]}>
            {t('watch.switch')}
          </Text>
        }
        onPress={() => onSwitch(choice)}
      />
    </Fragment>
  ));
}

/** The three best other stops from where the car is. A tap anywhere on one switches to it. */
export function Replacements({
  choices,
  nearest,
  failure,
  hasPosition,
  onSwitch,
  onRetry,
}) {
  const { t } = useTranslation();

  const caveat = (!hasPosition && 'fromStart') || (failure && 'notRefreshed');
  return (
    <View style={styles.group}>
      <SectionTitle>{t('watch.alternatives')}</SectionTitle>
      <ServerData query={{ data: choices, error: failure, retry: onRetry }}>
        {() => (
          <>
            {caveat ? <Caption>{t(`watch.${caveat}`)}</Caption> : null}
            {choices.length === 0 && (
              <Notice icon="alert-outline" text={t('watch.noneInRange')} />
            )}
            <View style={styles.bleed}>
              <ChoiceList choices={choices} onSwitch={onSwitch} />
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
