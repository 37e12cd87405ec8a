import path from 'node:path';
import { feedSchema, MINUTE_MS } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import { validated } from '../../platform/http/validated.js';
import {
  makeDue,
  readAges,
  readFeeds,
  saveFeedSettings,
} from '../feedRepository.js';
import { reportIn } from '../report.js';
import { checkImport, refuseInSampleWorld } from '../runImport.js';
import { inLanguage } from '../wording.js';
import {
  hasHiddenPart,
  isUrl,
  restoreSources,
  shownSources,
} from './sources.js';

/** A run that has not ended this long after it was due is hung, or has no server. */
const LATE_AFTER_MS = 10 * MINUTE_MS;

export const invalidSetting = (field, wording) =>
  new ApiError(400, 'invalidInput', wording, { field });

function checkFeedKind(store, kind) {
  if (Object.hasOwn(store.syncs, kind)) refuseInSampleWorld(store.settings);
  else checkImport(store, kind);
}

function checkSource(source) {
  if (hasHiddenPart(source))
    throw invalidSetting('sources', {
      en: 'Part of this source is hidden, as it may hold a key. To change it, type the whole address.',
      ko: '키가 들어 있을 수 있어 주소의 일부를 가렸습니다. 바꾸려면 주소 전체를 입력하세요.',
    });
  const url = isUrl(source) && URL.canParse(source) && new URL(source);
  if (url ? url.username || url.password : !path.isAbsolute(source))
    throw invalidSetting('sources', {
      en: 'A source is an http or https URL with no user name, or the full path of a file on the server.',
      ko: '원본은 사용자 이름이 없는 http(s) 주소이거나 서버에 있는 파일의 전체 경로여야 합니다.',
    });
}

/** A kind is as old as its oldest list or source. That one is named if another is newer. */
function ageOf({ dataAsOf = null, sources = [] }, [oldest], lists) {
  if (!(oldest?.asOf < dataAsOf)) return { dataAsOf, oldestPart: null };
  const { part, asOf } = oldest;
  return {
    dataAsOf: asOf,
    oldestPart: lists?.[part] ?? shownSources(sources)[sources.indexOf(part)],
  };
}

/** Every kind with its schedule, the age of its data and its last errors. Keys are left out. */
export async function listFeeds({ db, importKinds, syncs }, language = 'en') {
  const [rows, ages] = [await readFeeds(db), await readAges(db)];
  const now = Date.now();
  const say = wording => inLanguage(wording, language) ?? null;
  return Object.keys({ ...importKinds, ...syncs }).map(kind => {
    const feed = rows.find(row => row.kind === kind) ?? {};
    const { dataAsOf, oldestPart } = ageOf(
      feed,
      ages.filter(age => age.kind === kind),
      importKinds[kind]?.lists,
    );
    const { nextRunAt = null } = feed;
    const lateAfterMs = syncs[kind]?.lateAfterMs ?? LATE_AFTER_MS;
    return {
      kind,
      sources: shownSources(feed.sources ?? []),
      everyMinutes: feed.everyMinutes ?? null,
      hasServiceKey: Boolean(feed.serviceKey),
      dailyCallBudget: feed.dailyCallBudget ?? null,
      callsToday: syncs[kind]?.callsToday(feed.state ?? {}, now) ?? null,
      running: feed.leaseUntil > now,
      late: nextRunAt !== null && now - nextRunAt > lateAfterMs,
      nextRunAt,
      dataAsOf,
      oldestPart: say(oldestPart),
      lastSuccessAt: feed.lastSuccessAt ?? null,
      lastReport: feed.lastReport ? reportIn(feed.lastReport, language) : null,
      lastError: say(feed.lastError),
      lastErrorAt: feed.lastErrorAt ?? null,
      uploadError: say(feed.uploadError),
      uploadErrorAt: feed.uploadErrorAt ?? null,
    };
  });
}

/** Schedules a feed from a feedSchema input. Its first run is due at once. */
export async function setFeed(store, kind, input) {
  checkFeedKind(store, kind);
  const given = validated(feedSchema, input);
  const earlier = (await readFeeds(store.db)).find(feed => feed.kind === kind);
  const sources = restoreSources(given.sources, earlier?.sources ?? []);
  sources.forEach(checkSource);
  await saveFeedSettings(
    store.db,
    kind,
    store.syncs[kind]?.settingsFrom({ ...given, sources }, earlier) ?? {
      sources,
      everyMinutes: given.everyMinutes,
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
