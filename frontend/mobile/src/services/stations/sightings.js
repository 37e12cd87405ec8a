// The phone's table of sightings: the last that it saw of each station, in each view of it.
import { KM_PER_DEGREE } from '#rules';

/** Twenty of the longest lists, about 5 MB. */
const MAX_SIGHTINGS = 10_000;
// The flat-earth distance here is within this share of the backend's.
const DISTANCE_SLACK = 0.02;

/** Every reply shows a fuel station whole. A charging station has a view for each kind of reply. */
export const VIEWS = { fuel: 'fuel', detail: 'detail', chargers: 'chargers' };

export const viewOfScope = ({ connectors, speed, card }) =>
  JSON.stringify(['charge', connectors, speed, card]);

function scopeOfView(view) {
  if (view in VIEWS) return undefined;
  const [, connectors, speed, card] = JSON.parse(view);
  return { connectors, speed, card };
}

const IN_CIRCLE = `lat BETWEEN ?1 - ?3 AND ?1 + ?3
  AND (lat - ?1) * (lat - ?1) + (lng - ?2) * (lng - ?2) * ?4 <= ?3 * ?3`;

const circle = ({ lat, lng }, radiusKm) => [
  lat,
  lng,
  radiusKm / KM_PER_DEGREE,
  Math.cos((lat * Math.PI) / 180) ** 2,
];

/**
 * Saves a reply's stations, its charging stations under `view`. With `allWithin: { centre, radiusKm }`
 * the reply has every station there, so any other of that view has been delisted.
 */
export const saveSightings = (db, stations, view, allWithin) =>
  db.executeBatch(
    [
      allWithin && [
        `DELETE FROM sightings WHERE ${IN_CIRCLE} AND view = ?5`,
        [
          ...circle(
            allWithin.centre,
            allWithin.radiusKm * (1 - DISTANCE_SLACK),
          ),
          view,
        ],
      ],
      [
        `INSERT OR REPLACE INTO sightings
         SELECT value ->> 'id', iif(value ->> 'kind' = 'fuel', 'fuel', ?), value ->> 'lat', value ->> 'lng', ?, value
         FROM json_each(?)`,
        [view, Date.now(), JSON.stringify(stations)],
      ],
      [
        `DELETE FROM sightings WHERE rowid <=
           (SELECT rowid FROM sightings ORDER BY rowid DESC LIMIT 1 OFFSET ${MAX_SIGHTINGS})`,
      ],
    ].filter(Boolean),
  );

const HAS_ID = 'id IN (SELECT value FROM json_each(?))';

export const forgetStations = (db, ids) =>
  db.executeBatch([
    [`DELETE FROM sightings WHERE ${HAS_ID}`, [JSON.stringify(ids)]],
  ]);

async function readByStation(db, condition, params) {
  const { rows } = await db.execute(
    `SELECT id, view, seen_at, json FROM sightings WHERE ${condition} ORDER BY rowid`,
    params,
  );
  const byStation = new Map();
  for (const { id, view, seen_at: seenAt, json } of rows)
    byStation.set(id, [
      ...(byStation.get(id) ?? []),
      { station: JSON.parse(json), seenAt, scope: scopeOfView(view) },
    ]);
  return [...byStation.values()];
}

/** For each of these stations that is known, its sightings. */
export const readSightingsOf = (db, ids) =>
  readByStation(db, HAS_ID, [JSON.stringify(ids)]);

/** The same for the stations of a kind within the circle, and a few just outside it. */
export const readSightingsNear = (db, kind, centre, radiusKm) =>
  readByStation(db, `${IN_CIRCLE} AND (view = 'fuel') = ?5`, [
    ...circle(centre, radiusKm * (1 + DISTANCE_SLACK)),
    Number(kind === 'fuel'),
  ]);
