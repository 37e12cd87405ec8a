import { utimesSync, writeFileSync } from 'node:fs';
import { readOverview } from '#api/features/operator/overview.js';
import {
  listFeeds,
  runFeedNow,
  setFeed,
  stopFeed,
} from '#api/importing/feeds/feedSettings.js';
import { runFileFeed } from '#api/importing/feeds/fileFeed.js';
import { openFeeds } from '#api/importing/feeds/scheduler.js';
import { HOUR_MS } from '#rules';
import { withClockAhead } from './support/clock.js';
import { csv, fuelRow, setUpImports } from './support/importing.js';
import { setUpLoopback } from './support/loopback.js';
import { setUpProcesses } from './support/processes.js';
import { eventually, runCommand } from './support/serverProcess.js';

const api = setUpImports({ settings: { logLevel: 'silent' } });
const source = setUpLoopback();
const processes = setUpProcesses();

const priced = won => csv([fuelRow(1, { 휘발유: won })]);
const fuelFeed = async () =>
  (await listFeeds(api.service)).find(({ kind }) => kind === 'fuel');
const shown = async () => {
  const [{ prices, updatedAt }] = await api.fuelStations();
  return [prices.gasoline, updatedAt.toISOString().slice(0, 10)];
};
async function run() {
  await runFeedNow(api.service, 'fuel');
  await api.service.feeds.runDue();
}

test('a file is as old as its last change, and the same bytes again do not refresh it', async () => {
  const { path } = api.write('');
  const publish = (won, day) => {
    writeFileSync(path, priced(won));
    utimesSync(path, new Date(day), new Date(day));
    return run();
  };
  await setFeed(api.service, 'fuel', { sources: [path], everyMinutes: 30 });
  await publish(1700, '2025-03-01');
  await publish(1700, '2025-03-02');
  expect(await shown()).toEqual([1700, '2025-03-01']);
  await publish(1690, '2025-03-03');
  expect(await shown()).toEqual([1690, '2025-03-03']);
});

test('a URL is dated by Last-Modified, and is not fetched again before its time', async () => {
  source.answer = (_url, response) =>
    response
      .setHeader('Last-Modified', new Date('2025-03-01').toUTCString())
      .end(priced(1700));
  await setFeed(api.service, 'fuel', { sources: [`${source.url}/prices.csv`] });
  await api.service.feeds.runDue();
  await api.service.feeds.runDue();
  expect(await shown()).toEqual([1700, '2025-03-01']);
  expect(source.calls).toHaveLength(1);
});

test('a failing source holds up no other, shows its error with no key, and recovers', async () => {
  source.answer = (url, response) =>
    url.pathname === '/lpg'
      ? response.writeHead(503).end()
      : response.end(priced(1700));
  await setFeed(api.service, 'fuel', {
    sources: [`${source.url}/lpg?key=secret`, `${source.url}/fuel`],
  });
  await run();
  expect((await fuelFeed()).lastError).toBe(
    `${source.url}/lpg?… answered HTTP 503.`,
  );

  source.answer = (_url, response) => {
    response
      .writeHead(200, { 'Content-Length': 9999 })
      .write(priced(1500), () => response.destroy());
  };
  await run();
  expect((await fuelFeed()).lastError).toContain(
    'cannot be fetched (the connection broke off)',
  );
  expect((await shown())[0]).toBe(1700);

  source.answer = (_url, response) => response.end(priced(1700));
  await run();
  expect((await fuelFeed()).lastError).toBeNull();
});

test('two schedulers on one database run a feed once, and take over from a dead one', async () => {
  source.answer = (_url, response) => response.end(priced(1700));
  await setFeed(api.service, 'fuel', { sources: [source.url] });
  const runBoth = () =>
    Promise.all(
      [api.service.feeds, openFeeds(api.service)].map(feeds => feeds.runDue()),
    );
  const heldUntil = time =>
    api.db
      .updateTable('feeds')
      .set({ leaseUntil: new Date(time) })
      .execute();

  await heldUntil(Date.now() + 60_000);
  await runBoth();
  expect(source.calls).toHaveLength(0);
  await heldUntil(Date.now() - 1000);
  await runBoth();
  expect(source.calls).toHaveLength(1);
});

const failingFeeds = async () => (await readOverview(api.service)).failingFeeds;

test("a feed's health is its own: no upload mends or spoils it, and Stop ends it", async () => {
  await expect(api.run('fuel', 'not prices')).rejects.toThrow();
  expect(await failingFeeds()).toBe(0);
  expect((await fuelFeed()).uploadError).toContain('not a file of this kind');

  source.answer = (_url, response) => response.writeHead(503).end();
  await setFeed(api.service, 'fuel', { sources: [source.url] });
  await run();
  await api.import('fuel', priced(1700));
  expect([await failingFeeds(), (await fuelFeed()).uploadError]).toEqual([
    1,
    null,
  ]);
  await stopFeed(api.service, 'fuel');
  expect(await failingFeeds()).toBe(0);
});

test('a kind is as old as its oldest source or list', async () => {
  const age = async () => {
    const { dataAsOf, oldestPart } = await fuelFeed();
    return [dataAsOf.toISOString().slice(0, 10), oldestPart];
  };
  source.answer = ({ pathname }, response) =>
    response
      .setHeader(
        'Last-Modified',
        new Date(`2025-03-0${pathname.at(-1)}`).toUTCString(),
      )
      .end(csv([fuelRow(pathname.at(-1))]));
  await setFeed(api.service, 'fuel', {
    sources: [`${source.url}/3`, `${source.url}/5`],
  });
  await run();
  expect(await age()).toEqual(['2025-03-03', `${source.url}/3`]);
  await stopFeed(api.service, 'fuel');
  expect(await age()).toEqual(['2025-03-05', null]);
  await api.import('fuel', '고유번호,상호,주소,LPG\nA1,한빛,서울 중구,990\n', {
    asOf: '2025-03-01T00:00:00.000Z',
  });
  expect(await age()).toEqual(['2025-03-01', 'LPG']);
});

test('a source that falls silent fails, and a run that is overdue counts as failing', async () => {
  source.answer = (_url, response) => response.write('고유번호');
  const hung = { kind: 'fuel', sources: [source.url], state: {} };
  await expect(
    runFileFeed(api.service, hung, new AbortController().signal, 200),
  ).rejects.toThrow('no answer in time');

  await setFeed(api.service, 'fuel', { sources: [source.url] });
  expect(await failingFeeds()).toBe(0);
  expect(await withClockAhead(HOUR_MS, failingFeeds)).toBe(1);
});

test('a key in a URL is never listed, and is kept when the list is saved again', async () => {
  source.answer = (_url, response) => response.end(priced(1700));
  const paths = [
    '/a?type=fuel&key=secret',
    '/a?type=lpg&key=secret',
    '/secret0123456789abcdef/b',
  ];
  await setFeed(api.service, 'fuel', {
    sources: paths.map(path => source.url + path),
  });
  const { sources } = await fuelFeed();
  await setFeed(api.service, 'fuel', { sources: sources.slice(1) });
  await run();
  expect(source.calls.map(url => url.pathname + url.search)).toEqual(
    paths.slice(1),
  );
  expect(JSON.stringify([sources, await fuelFeed()])).not.toContain('secret');
  await expect(
    setFeed(api.service, 'fuel', { sources: [`${source.url}/c?…`] }),
  ).rejects.toThrow('type the whole address');
});

test('a feed that last ran while the clock was ahead does not wait for that time', async () => {
  source.answer = (_url, response) => response.end(priced(1700));
  await setFeed(api.service, 'fuel', { sources: [source.url] });
  const ahead = new Date(Date.now() + 9 * HOUR_MS);
  await api.db
    .updateTable('feeds')
    .set({ lastRunAt: ahead, nextRunAt: ahead })
    .execute();
  await api.service.feeds.runDue();
  expect(source.calls).toHaveLength(1);
});

test('a feed that is stopped in mid-download imports nothing, and shows no error', async () => {
  source.answer = async (_url, response) => {
    await stopFeed(api.service, 'fuel');
    response.end(priced(1700));
  };
  await setFeed(api.service, 'fuel', { sources: [source.url] });
  await api.service.feeds.runDue();
  expect([source.calls.length, await api.fuelStations()]).toEqual([1, []]);
  expect(await fuelFeed()).toMatchObject({
    lastError: null,
    uploadError: null,
  });
});

test('only a URL or a full path is a source, and a stopped feed does not run', async () => {
  for (const bad of [
    'prices.csv',
    'ftp://127.0.0.1/a',
    'http://',
    'http://name:word@127.0.0.1/',
  ])
    await expect(
      setFeed(api.service, 'fuel', { sources: [bad] }),
    ).rejects.toMatchObject({ status: 400, field: 'sources' });
  await setFeed(api.service, 'fuel', { sources: [source.url] });
  await stopFeed(api.service, 'fuel');
  await api.service.feeds.runDue();
  expect(source.calls).toEqual([]);
});

test('evfuel serve runs a feed that was set before it started, once however many share the database', async () => {
  source.answer = (_url, response) => response.end(priced(1700));
  const { env } = await processes.fresh();
  await runCommand(
    env,
    'feed',
    'set',
    'fuel',
    `${source.url}/a?key=secret`,
    '--every',
    '90',
  );
  await Promise.all(
    (env.DATABASE_URL ? [env, env] : [env]).map(processes.serve),
  );
  await eventually(async () =>
    expect((await runCommand(env, 'feed')).stdout).toMatch(
      /fuel: as of .*\n {2}from .*\/a\?…\n {2}every 90 min, next at/,
    ),
  );
  expect(source.calls).toHaveLength(1);
});
