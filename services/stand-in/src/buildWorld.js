// Runs as a worker, so that a server keeps none of the memory that generating takes.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { workerData } from 'node:worker_threads';
import { sql } from 'kysely';
import { saveChargers } from '#api/features/chargers/index.js';
import { saveFees, saveRoamingTable } from '#api/features/fees/index.js';
import {
  saveFuelPositions,
  saveFuelStations,
  saveSanctions,
} from '#api/features/fuel/index.js';
import { saveHeightTiles } from '#api/features/heights/index.js';
import { publishInboxItem } from '#api/features/inbox/index.js';
import { saveModelFigures } from '#api/features/models/index.js';
import { savePlaces } from '#api/features/places/index.js';
import { saveRecalls } from '#api/features/recalls/index.js';
import {
  saveModelSubsidies,
  saveSubsidyStatuses,
} from '#api/features/subsidies/index.js';
import { saveTolls } from '#api/features/tolls/index.js';
import { SAMPLE_MARKER } from '#api/platform/config/settings.js';
import { openStore } from '#api/platform/store.js';
import { buildGraph, writeGraph } from '#roads';
import { koreanDate } from '#rules';
import { sampleSettings, stationsFile } from './sampleService.js';
import { catchUpPrices, STILL_TIME } from './simulatedFeed.js';
import { takeSnapshot } from './snapshot.js';
import { INBOX_ITEMS, sampleRecalls } from './world/announcements.js';
import { MODEL_FIGURES } from './world/carModels.js';
import { placeChargeStations } from './world/chargeStations.js';
import { placeFuelStations } from './world/fuelStations.js';
import { sampleHeightTiles } from './world/mountain.js';
import { FEE_RATES, ROAMING_NAMES, ROAMING_RATES } from './world/operators.js';
import { samplePlaces } from './world/places.js';
import { drawRoadNetwork } from './world/roadNetwork.js';
import { chargerStatus } from './world/simulation.js';
import { modelSubsidies, SUBSIDY_INTAKE } from './world/subsidies.js';
import { sampleTolls } from './world/tolls.js';
import { createWorldState } from './worldState.js';

async function storeFuel(trx, stations, asOf) {
  const keyed = stations.map(station => ({
    ...station,
    stationId: station.id,
  }));
  await saveFuelStations(trx, stations, { asOf });
  await saveFuelPositions(
    trx,
    keyed.map(({ stationId, lat, lng, hasCarWash, hasStore }) => ({
      stationId,
      lat,
      lng,
      hasCarWash,
      hasStore,
    })),
    { asOf },
  );
  await catchUpPrices(trx, stations, asOf.getTime());
  const sanctions = keyed
    .filter(({ sanctionListed }) => sanctionListed)
    .map(({ stationId, name, address }) => ({
      stationId,
      name,
      address,
      violation: '[샘플 Sample] 정량 미달 판매',
    }));
  await saveSanctions(trx, sanctions, { asOf });
}

async function storeChargers(trx, stations, asOf) {
  const withStatuses = stations.map(station => ({
    ...station,
    chargers: station.chargers.map(charger => ({
      ...charger,
      status: chargerStatus(station, charger.id, STILL_TIME),
      endedAt: asOf,
      sessionMinutes: station.avgDwellMin,
    })),
  }));
  await saveChargers(trx, withStatuses, { asOf, synced: true });
  await saveFees(trx, FEE_RATES, { asOf });
  await saveRoamingTable(trx, ROAMING_NAMES, ROAMING_RATES, { asOf });
  const usage = stations.map(({ id, hourlyBusy }) => ({
    stationId: id,
    busy: hourlyBusy,
    seen: hourlyBusy.map(() => 100),
  }));
  await trx.insertInto('chargeUsage').values(usage).execute();
}

async function storeLists(trx, asOf) {
  const year = Number(koreanDate(asOf).slice(0, 4));
  await saveModelSubsidies(trx, modelSubsidies(year), { asOf });
  await saveModelFigures(trx, MODEL_FIGURES, { asOf });
  await saveSubsidyStatuses(trx, SUBSIDY_INTAKE, { asOf });
  await saveRecalls(trx, sampleRecalls(asOf.getTime()), { asOf });
  for (const item of INBOX_ITEMS) await publishInboxItem(trx, item);
}

/** Generates the sample world into the empty `dataDir`, through the code that stores real data. */
async function buildWorld({ dataDir, key }) {
  const network = drawRoadNetwork();
  const stations = {
    fuel: placeFuelStations(network),
    charge: placeChargeStations(network),
  };
  writeFileSync(path.join(dataDir, SAMPLE_MARKER), key);
  writeFileSync(stationsFile(dataDir), JSON.stringify(stations));
  const settings = sampleSettings(dataDir);
  await writeGraph(settings.graphFile, buildGraph(network.osm));

  const store = await openStore(settings);
  const asOf = new Date();
  try {
    await store.changes.commit(async trx => {
      await createWorldState(trx, {
        madeOn: koreanDate(asOf),
        pricedAt: 0,
        pinnedWon: {},
        pinnedStatus: {},
      });
      await savePlaces(trx, samplePlaces());
      await saveHeightTiles(trx, sampleHeightTiles());
      await storeFuel(trx, stations.fuel, asOf);
      await storeChargers(trx, stations.charge, asOf);
      await saveTolls(trx, sampleTolls(network.osm));
      await storeLists(trx, asOf);
      // What the world starts with is not news to anyone.
      await trx.deleteFrom('alerts').execute();
      await takeSnapshot(trx);
    });
    // Every start copies the cluster, so it keeps no spare log files.
    for (const statement of [
      'VACUUM ANALYZE',
      'SET wal_recycle = off',
      'CHECKPOINT',
    ])
      await sql.raw(statement).execute(store.db);
  } finally {
    await store.close();
  }
}

await buildWorld(workerData);
