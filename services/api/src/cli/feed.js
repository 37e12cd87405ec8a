import path from 'node:path';
import { text } from 'node:stream/consumers';
import {
  listFeeds,
  runFeedNow,
  setFeed,
  stopFeed,
} from '../importing/feeds/feedSettings.js';
import { isUrl } from '../importing/feeds/sources.js';
import { koreanClock } from './koreanClock.js';
import { onServerOrStore } from './onServerOrStore.js';

function describeFeed(feed) {
  const { kind, sources, dataAsOf, oldestPart, lastError, uploadError } = feed;
  const pace = feed.everyMinutes
    ? `every ${feed.everyMinutes} min`
    : `${feed.callsToday} of ${feed.dailyCallBudget} calls made today`;
  const next = () =>
    feed.running ? 'running now' : `next at ${koreanClock(feed.nextRunAt)}`;
  return [
    `${kind}: ${dataAsOf ? `as of ${koreanClock(dataAsOf)}` : 'nothing imported'}`,
    oldestPart && `that is the age of ${oldestPart}; the rest is newer`,
    ...sources.map(source => `from ${source}`),
    sources.length && `${pace}, ${next()}`,
    feed.late &&
      `late: the run due at ${koreanClock(feed.nextRunAt)} has not ended`,
    lastError && `failed at ${koreanClock(feed.lastErrorAt)}: ${lastError}`,
    uploadError &&
      `an upload failed at ${koreanClock(feed.uploadErrorAt)}: ${uploadError}`,
  ]
    .filter(Boolean)
    .join('\n  ');
}

async function changeAndShow({ method, kind, suffix = '', change, input }) {
  const feeds = await onServerOrStore({
    async onServer(call) {
      const feed = kind ? `/${encodeURIComponent(kind)}${suffix}` : '';
      const response = await call(method, `/operator/feeds${feed}`, {
        json: input,
      });
      return (await response.json()).feeds;
    },
    async onStore(store) {
      await change?.(store, kind, input);
      if (change) console.log('Feeds run while "evfuel serve" does.');
      return listFeeds(store);
    },
  });
  const shown = feeds.filter(feed => !kind || feed.kind === kind);
  console.log(shown.map(describeFeed).join('\n'));
}

const ACTIONS = {
  list: () => ({ method: 'GET' }),
  stop: kind => ({ method: 'DELETE', kind, change: stopFeed }),
  run: kind => ({ method: 'POST', kind, suffix: '/run', change: runFeedNow }),
  set: async (kind, sources, { every, keyStdin, dailyCalls }) => ({
    method: 'PUT',
    kind,
    change: setFeed,
    input: {
      sources: sources.map(source =>
        isUrl(source) ? source : path.resolve(source),
      ),
      everyMinutes: every,
      serviceKey: keyStdin ? await text(process.stdin) : undefined,
      dailyCallBudget: dailyCalls,
    },
  }),
};

export async function run(...args) {
  const command = args.at(-1);
  await changeAndShow(await ACTIONS[command.name()](...args));
}
