import { utimesSync, writeFileSync } from 'node:fs';
import {
  listFeeds,
  runFeedNow,
  setFeed,
  stopFeed,
} from '#api/importing/feeds/feedSettings.js';
import { openFeeds } from '#api/importing/feeds/scheduler.js';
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

test('a failing source holds up no other, shows its error with no query, and recovers', async () => {
  source.answer = (url, response) =>
    url.pathname === '/lpg'
      ? response.writeHead(503).end()
      : response.end(priced(1700));
  await setFeed(api.service, 'fuel', {
    sources: [`${source.url}/lpg?key=secret`, `${source.url}/fuel`],
  });
  await run();
  expect((await fuelFeed()).lastError).toBe(
    `${source.url}/lpg answered HTTP 503.`,
  );

  source.answer = (_url, response) => {
    response
      .writeHead(200, { 'Content-Length': 9999 })
      .write(priced(1500), () => response.destroy());
  };
  await run();
  expect((await fuelFeed()).lastError).toContain('cannot be fetched');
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
