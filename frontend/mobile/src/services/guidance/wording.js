import { availabilityOf } from './rules';

/** The watched station's last reading in a few words. */
export const describeCounts = (t, reading) =>
  reading
    ? t(`watch.counts.${availabilityOf(reading.counts)}`, { ...reading.counts })
    : t('watch.counts.checking');
