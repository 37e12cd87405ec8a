import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import {
  itineraryLeft,
  needsOtherStop,
  WATCH_LIFETIME_MS,
} from '@/services/guidance/rules';
import { formatKm, formatTime } from '@/utils/format';
import { ChargeLeft } from './ChargeLeft';
import { Replacements } from './Replacements';
import { StopStatus } from './StopStatus';
import { TripActions } from './TripActions';
import { TripAhead } from './TripAhead';
import { useSwitching } from './useSwitching';
import { WatchMap } from './WatchMap';
import { WatchNotices } from './WatchNotices';

export function RunningWatch({ watching, guideThrough }) {
  const { t } = useTranslation();
  const { current: watch, reading, fixQuality } = watching;
  const isTroubled = needsOtherStop(watch);
  const itinerary = itineraryLeft(watch);
  const switching = useSwitching(watching, guideThrough);
  const goThere = () => guideThrough(itinerary);

  // On a small screen the list is below the fold, so its first stop is also the main button.
  const best = isTroubled && watching.replacements.choices?.[0];
  const main = best
    ? {
        label: t('watch.switchToBest', { km: formatKm(best.toStopKm) }),
        loading: switching.awaitedId !== null,
        disabled: switching.awaitedId !== null,
        onPress: () => switching.switchTo(best),
      }
    : {
        label: t(isTroubled ? 'watch.goAnyway' : 'watch.navigate'),
        mode: isTroubled ? 'outlined' : 'contained',
        onPress: goThere,
      };
  const footer = <TripActions onStop={watching.stop} {...main} />;
  return (
    <ScreenFrame footer={footer}>
      <StopStatus watch={watch} reading={reading} />
      <ChargeLeft watch={watch} onCorrect={watching.correctCharge} />
      {isTroubled ? (
        <>
          <Replacements watching={watching} switching={switching} />
          {best && (
            <ActionButton mode="outlined" onPress={goThere}>
              {t('watch.goAnyway')}
            </ActionButton>
          )}
        </>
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
