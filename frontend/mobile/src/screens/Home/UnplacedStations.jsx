import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { StationRow } from '@/components/cards/StationRow';
import { ActionButton } from '@/components/common/ActionButton';
import { SPACE } from '@/config/theme';

const FIRST_ROWS = 3;

function District({ district, stations, summarize }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? stations : stations.slice(0, FIRST_ROWS);
  return (
    <>
      <Text
        role="heading"
        variant="titleSmall"
        style={[styles.heading, { backgroundColor: colors.surfaceVariant }]}
      >
        {t('places.unplaced.heading', { district, count: stations.length })}
      </Text>
      {shown.map((station, at) => (
        <Fragment key={station.id}>
          {at > 0 && <Divider />}
          <StationRow
            station={station}
            facts={station.address}
            summary={summarize(station)}
          />
        </Fragment>
      ))}
      {shown.length < stations.length && (
        <ActionButton mode="text" onPress={() => setShowsAll(true)}>
          {t('places.unplaced.more', { count: stations.length - shown.length })}
        </ActionButton>
      )}
    </>
  );
}

/** The stations that have no position, under their districts. */
export const UnplacedStations = ({ districts, summarize }) =>
  districts.map(group => (
    <District key={group.district} {...group} summarize={summarize} />
  ));

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
