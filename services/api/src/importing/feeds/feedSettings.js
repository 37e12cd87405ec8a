import path from 'node:path';
import { feedSchema } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import { validated } from '../../platform/http/validated.js';
import { makeDue, readFeeds, saveFeedSettings } from '../feedRepository.js';
import { reportIn } from '../report.js';
import { checkImport, refuseInSampleWorld } from '../runImport.js';

export const isUrl = source => /^https?:\/\//i.test(source);

export const invalidSetting = (field, wording) =>
  new ApiError(400, 'invalidInput', wording, { field });

function checkFeedKind(store, kind) {
  if (Object.hasOwn(store.syncs, kind)) refuseInSampleWorld(store.settings);
  else checkImport(store, kind);
}

function checkSource(source) {
  const url = isUrl(source) && URL.canParse(source) && new URL(source);
  if (url ? url.username || url.password : !path.isAbsolute(source))
    throw invalidSetting('sources', {
      en: 'A source is an http or https URL with no user name, or the full path of a file on the server.',
      ko: '원본은 사용자 이름이 없는 http(s) 주소이거나 서버에 있는 파일의 전체 경로여야 합니다.',
    });
}

/** Every kind with its schedule, the age of its data and its last error. The service key is left out. */
export async function listFeeds({ db, importKinds, syncs }, language = 'en') {
  const rows = await readFeeds(db);
  return Object.keys({ ...importKinds, ...syncs }).map(kind => {
    const feed = rows.find(row => row.kind === kind) ?? {};
    return {
      kind,
      sources: feed.sources ?? [],
      everyMinutes: feed.everyMinutes ?? null,
      hasServiceKey: Boolean(feed.serviceKey),
      dailyCallBudget: feed.dailyCallBudget ?? null,
      callsToday: syncs[kind]?.callsToday(feed.state ?? {}, Date.now()) ?? null,
      running: feed.leaseUntil > Date.now(),
      nextRunAt: feed.nextRunAt ?? null,
      dataAsOf: feed.dataAsOf ?? null,
      lastSuccessAt: feed.lastSuccessAt ?? null,
      lastReport: feed.lastReport ? reportIn(feed.lastReport, language) : null,
      lastError: feed.lastError ?? null,
      lastErrorAt: feed.lastErrorAt ?? null,
    };
  });
}

/** Schedules a feed from a feedSchema input. Its first run is due at once. */
export async function setFeed(store, kind, input) {
  checkFeedKind(store, kind);
  const given = validated(feedSchema, input);
  const { sources, everyMinutes } = given;
  sources.forEach(checkSource);
  const earlier = (await readFeeds(store.db)).find(feed => feed.kind === kind);
  await saveFeedSettings(
    store.db,
    kind,
    store.syncs[kind]?.settingsFrom(given, earlier) ?? {
      sources,
      everyMinutes,
      state: earlier?.state ?? {},
    },
  );
}

export async function stopFeed(store, kind) {
  checkFeedKind(store, kind);
  await saveFeedSettings(store.db, kind, {
    sources: [],
    everyMinutes: null,
    serviceKey: null,
    dailyCallBudget: null,
    state: {},
  });
}

export async function runFeedNow(store, kind) {
  checkFeedKind(store, kind);
  if (!(await makeDue(store.db, kind)))
    throw new ApiError(409, 'notScheduled', {
      en: 'This feed has no source yet.',
      ko: '이 피드에는 아직 원본이 없습니다.',
    });
}
