import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import {
  CHARGER_STATUSES,
  chargerMatches,
  currentStatus,
  koreanHour,
} from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Badge } from '@/components/common/Badge';
import { Caption } from '@/components/common/Caption';
import { useNow } from '@/hooks/useNow';
import { useVehicles } from '@/hooks/useVehicles';
import { formatMinutes, formatTime, joinFacts } from '@/utils/format';
import {
  availabilityOf,
  describeAvailability,
  describePower,
} from '@/services/stations/wording';
import { CongestionChart } from './CongestionChart';
import { FeeTable } from './FeeTable';
import { Section } from './Section';
import { styles } from './styles';

const CHARGERS_AT_FIRST = 6;

const STATUS_LOOKS = {
  available: { tone: 'good', icon: 'check' },
  charging: { icon: 'flash' },
  maintenance: { tone: 'bad', icon: 'wrench' },
  unknown: { icon: 'help' },
};

function ChargerRow({ charger, need, now }) {
  const { t } = useTranslation();
  const status = currentStatus(charger, now);
  return (
    <View accessible testID="charger" style={styles.tableRow}>
      <View style={styles.fill}>
        <Text variant="bodyLarge">{describePower(charger)}</Text>
        <Caption>
          {joinFacts(
            t('station.chargerNumber', { id: charger.id }),
            charger.connectors
              .map(connector => t(`terms.connector.${connector}`))
              .join(', '),
            !chargerMatches(charger, need) &&
              t(
                charger.restricted
                  ? 'station.restricted'
                  : 'station.doesNotFit',
              ),
          )}
        </Caption>
      </View>
      <View style={styles.status}>
        <Badge
          {...STATUS_LOOKS[status]}
          label={t(`terms.chargerStatus.${status}`)}
        />
        {charger.statusAt && (
          <Caption variant="bodySmall">
            {t('station.asOf', { time: formatTime(charger.statusAt) })}
          </Caption>
        )}
      </View>
    </View>
  );
}

function Chargers({ chargers, need, now }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const rank = charger => CHARGER_STATUSES.indexOf(currentStatus(charger, now));
  const freeFirst = [...chargers].sort(
    (a, b) =>
      chargerMatches(b, need) - chargerMatches(a, need) ||
      rank(a) - rank(b) ||
      b.kw - a.kw,
  );
  const shown = showsAll ? freeFirst : freeFirst.slice(0, CHARGERS_AT_FIRST);
  return (
    <View>
      {shown.map(charger => (
        <ChargerRow key={charger.id} charger={charger} need={need} now={now} />
      ))}
      {shown.length < chargers.length && (
        <ActionButton mode="text" onPress={() => setShowsAll(true)}>
          {t('station.allChargers', { count: chargers.length })}
        </ActionButton>
      )}
    </View>
  );
}

function Usage({ station: { hourlyBusy, avgDwellMin }, now }) {
  const { t } = useTranslation();
  return (
    <Section title={t('station.congestion')}>
      {hourlyBusy ? (
        <CongestionChart
          hourlyBusy={hourlyBusy}
          currentHour={koreanHour(now)}
        />
      ) : (
        <Caption>{t('station.noCongestion')}</Caption>
      )}
      {hourlyBusy?.includes(null) && (
        <Caption variant="bodySmall">{t('station.unobservedHours')}</Caption>
      )}
      <View accessible testID="dwell" style={styles.row}>
        <Text variant="bodyLarge" style={styles.fill}>
          {t('station.dwell')}
        </Text>
        <Text variant="titleMedium">
          {avgDwellMin === null
            ? t('common.unknown')
            : formatMinutes(avgDwellMin)}
        </Text>
      </View>
    </Section>
  );
}

/** Offline, a station known only from a list has its counts but not its chargers, fees or usage. */
export function ChargeDetails({ station, children }) {
  const { t } = useTranslation();
  const now = useNow();
  const need = { connectors: useVehicles().active?.connectors };
  return (
    <>
      <Section
        title={joinFacts(
          t('station.chargers'),
          describeAvailability(availabilityOf(station, now, need)),
        )}
      >
        {station.chargers ? (
          <Chargers chargers={station.chargers} need={need} now={now} />
        ) : (
          <Caption>{t('station.needsConnection')}</Caption>
        )}
      </Section>
      {children}
      {station.fees && (
        <>
          <Section title={t('station.fees')}>
            <FeeTable station={station} now={now} />
          </Section>
          <Usage station={station} now={now} />
        </>
      )}
    </>
  );
}
