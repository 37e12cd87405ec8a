import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, List } from 'react-native-paper';
import { StationRow } from '@/components/cards/StationRow';
import { ActionButton } from '@/components/common/ActionButton';

const FIRST_ROWS = 3;

function District({ district, stations, summarize }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? stations : stations.slice(0, FIRST_ROWS);
  return (
    <>
      <Divider />
      <List.Subheader role="heading" numberOfLines={2}>
        {t('places.unplaced.heading', { district, count: stations.length })}
      </List.Subheader>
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
