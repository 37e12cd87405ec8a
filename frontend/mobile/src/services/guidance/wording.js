import { availabilityOf } from './rules';

/** The watched station's last reading in a few words. */
export const describeCounts = (t, reading) =>
  reading
    ? t(`watch.counts.${availabilityOf(reading.counts)}`, { ...reading.counts })
    : t('watch.counts.checking');

/** The one thing to know about a running watch's stop. */
export const describeStatus = (t, { outOfReachAt }, reading) =>
  outOfReachAt ? t('watch.outOfReach') : describeCounts(t, reading);

/** "Stop 2 of 3", or nothing for a trip of one stop or of an unknown number. */
export function describeStopNumber(t, { stopsMade, furtherStops, canFinish }) {
  const number = stopsMade + 1;
  const total = number + furtherStops.length;
  return canFinish && total > 1 ? t('watch.stopNumber', { number, total }) : '';
}
