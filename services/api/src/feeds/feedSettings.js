import path from 'node:path';
import { CHARGER_SYNC, feedSchema } from '#rules';
import { ApiError } from '../http/ApiError.js';
import { validated } from '../http/validated.js';
import { KINDS } from '../importers/kinds.js';
import { checkImport, refuseInSampleWorld } from '../importers/runImport.js';
import { makeDue, readFeeds, saveFeedSettings } from '../repositories/feeds.js';
import { callsToday } from './syncPlan.js';

export const isUrl = source => /^https?:\/\//i.test(source);

const invalid = (field, wording) =>
  new ApiError(400, 'invalidInput', wording, { field });

function checkFeedKind({ settings }, kind) {
  if (kind === CHARGER_SYNC) refuseInSampleWorld(settings);
  else checkImport(settings, kind);
}

function checkSource(source) {
  const url = isUrl(source) && URL.canParse(source) && new URL(source);
  if (url ? url.username || url.password : !path.isAbsolute(source))
    throw invalid('sources', {
      en: 'A source is an http or https URL with no user name, or the full path of a file on the server.',
      ko: '원본은 사용자 이름이 없는 http(s) 주소이거나 서버에 있는 파일의 전체 경로여야 합니다.',
    });
}

function syncSettings({ sources, serviceKey, dailyCallBudget }, earlier) {
  const [source] = sources;
  if (sources.length > 1 || !isUrl(source) || new URL(source).search)
    throw invalid('sources', {
      en: 'The charger sync takes one URL, up to but not including /getChargerInfo, with no query.',
      ko: '충전기 동기화에는 /getChargerInfo 앞까지의 주소 하나만 입력하세요.',
    });
  const base = source.replace(/\/(getCharger(Info|Status))?$/, '');
  // A stored key is only ever sent to the address that it was given for.
  const isSame = earlier?.sources[0] === base;
  if (!serviceKey && !isSame)
    throw invalid('serviceKey', {
      en: 'The charger sync needs a service key.',
      ko: '충전기 동기화에는 서비스 키가 필요합니다.',
    });
  return {
    sources: [base],
    serviceKey: serviceKey || earlier.serviceKey,
    dailyCallBudget,
    state: isSame ? earlier.state : {},
  };
}

/** Every kind with its schedule, the age of its data and its last error. The service key is left out. */
export async function listFeeds(db) {
  const rows = await readFeeds(db);
  return [...Object.keys(KINDS), CHARGER_SYNC].map(kind => {
    const feed = rows.find(row => row.kind === kind) ?? {};
    return {
      kind,
      sources: feed.sources ?? [],
      everyMinutes: feed.everyMinutes ?? null,
      hasServiceKey: Boolean(feed.serviceKey),
      dailyCallBudget: feed.dailyCallBudget ?? null,
      callsToday:
        kind === CHARGER_SYNC ? callsToday(feed.state ?? {}, Date.now()) : null,
      running: feed.leaseUntil > Date.now(),
      nextRunAt: feed.nextRunAt ?? null,
      dataAsOf: feed.dataAsOf ?? null,
      lastSuccessAt: feed.lastSuccessAt ?? null,
      lastReport: feed.lastReport ?? null,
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
    kind === CHARGER_SYNC
      ? syncSettings(given, earlier)
      : { sources, everyMinutes, state: earlier?.state ?? {} },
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
