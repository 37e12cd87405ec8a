import { heightAt } from '#roads';
import { SITE_KM, USABLE_RANGE_SHARE } from '#rules';
import { BACKUP_TRIES } from '../tuning.js';

/**
 * The nearest other site by road that could stand in for a charging stop at `time`, or null. A fast stop's backup is
 * fast. It is `{ index, metres, workingChargers, needPct }`, and the last is the range that the car must have to go there.
 */
export function findBackup(detour, offer, time) {
  const { section, candidate } = detour;
  const { source, position } = candidate;
  const { table } = source;
  const { lat, lng, spot } = table.columns;
  const { car, world } = section.trip;
  const standIn = index => {
    const offers = source.at(index);
    return (
      typeof offers !== 'string' &&
      offers.find(
        ({ charger }) =>
          charger.speed === 'fast' || offer.charger.speed === 'slow',
      )
    );
  };
  const canStandIn = index =>
    standIn(index) &&
    table.metresTo(index, position) > 1000 * SITE_KM &&
    source.isOpen(index, time);

  let backup = null;
  for (const { count, metres } of BACKUP_TRIES) {
    const withinM = Math.min(metres, backup?.metres ?? Infinity);
    const indices = table.nearest(position, count, withinM, canStandIn);
    const spots = indices.map(index => spot[index]);
    section
      .drives('between', detour.spot, spots, false)
      .forEach((drive, at) => {
        if (!drive || drive.metres >= backup?.metres) return;
        const index = indices[at];
        const climbM =
          heightAt(world.heights, lat[index], lng[index]) - detour.heightM;
        backup = {
          index,
          metres: drive.metres,
          workingChargers: standIn(index).workingChargers,
          needPct:
            car.usedPct(drive.metres, drive.expresswayM, Math.max(0, climbM)) /
            USABLE_RANGE_SHARE,
        };
      });
    if (backup?.metres <= metres) break;
  }
  return backup;
}
