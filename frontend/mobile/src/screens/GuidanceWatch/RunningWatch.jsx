import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import {
  itineraryLeft,
  needsOtherStop,
  WATCH_LIFETIME_MS,
} from '@/services/guidance/rules';
import { formatTime } from '@/utils/format';
import { ChargeLeft } from './ChargeLeft';
import { Replacements } from './Replacements';
import { StopStatus } from './StopStatus';
import { TripActions } from './TripActions';
import { TripAhead } from './TripAhead';
import { WatchMap } from './WatchMap';
import { WatchNotices } from './WatchNotices';

export function RunningWatch({ watching, guideThrough }) {
  const { t } = useTranslation();
  const { current: watch, reading, fixQuality } = watching;
  const isTroubled = needsOtherStop(watch);
  const itinerary = itineraryLeft(watch);
  const footer = (
    <TripActions
      onStop={watching.stop}
      mode={isTroubled ? 'outlined' : 'contained'}
      label={t(isTroubled ? 'watch.goAnyway' : 'watch.navigate')}
      onPress={() => guideThrough(itinerary)}
    />
  );
  return (
    <ScreenFrame footer={footer}>
      <StopStatus watch={watch} reading={reading} />
      <ChargeLeft watch={watch} onCorrect={watching.correctCharge} />
      {isTroubled ? (
        <Replacements watching={watching} guideThrough={guideThrough} />
      ) : (
        <>
          <WatchNotices fixQuality={fixQuality} />
          <WatchMap watch={watch} />
          <TripAhead watch={watch} itinerary={itinerary} />
        </>
      )}
      <Caption variant="bodySmall">
        {t('watch.explained', {
          time: formatTime(watch.startedAt + WATCH_LIFETIME_MS),
        })}
      </Caption>
      <ActionButton
        mode="text"
        icon="map-marker-check-outline"
        onPress={watching.confirmArrival}
      >
        {t('watch.confirmArrival')}
      </ActionButton>
    </ScreenFrame>
  );
}
