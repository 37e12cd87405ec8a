import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { SAMPLE_MARKER } from '#api/platform/config/settings.js';
import { signIn } from './support/httpClient.js';
import {
  chargerRow,
  csv,
  fuelRow,
  many,
  setUpFiles,
  setUpImports,
} from './support/importing.js';
import { setUpProcesses } from './support/processes.js';
import { eventually, runCommand } from './support/serverProcess.js';

const TOKEN = 'a-token-for-these-tests-only';

async function upload(url, query, body, { token = TOKEN, ...headers } = {}) {
  return fetch(`${url}/imports/${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, ...headers },
    body,
  });
}

describe('with a server running', () => {
  const api = setUpImports({ settings: { importToken: TOKEN } });
  const PRICES = csv([fuelRow(1), fuelRow(2, { 경유: '문의' })]);

  test('an upload is a body or a form, and answers with the report', async () => {
    const prices = await upload(api.url, 'fuel?asOf=now', PRICES);
    expect(await prices.json()).toMatchObject({
      counts: { 'fuel stations': 1 },
      skipped: [{ count: 1 }],
    });

    const form = new FormData();
    form.append(
      'file',
      new Blob(['id,lat,lng\nA0000001,37.5,127\n']),
      '위치.csv',
    );
    form.append('file', new Blob(['id,store\nA0000001,Y\n']), '편의점.csv');
    const positions = await (
      await upload(api.url, 'fuel-positions', form)
    ).json();
    expect(positions.files.map(({ name }) => name)).toEqual([
      '위치.csv',
      '편의점.csv',
    ]);
    expect((await api.driver.get('/stations/A0000001')).body).toMatchObject({
      lat: 37.5,
      hasStore: true,
    });
  });

  test('a refusal names its cause, and shows beside its kind', async () => {
    const refusal = async (query, body) => {
      const response = await upload(api.url, query, body);
      return [response.status, (await response.json()).error.message];
    };
    expect(await refusal('constructor', PRICES)).toEqual([
      404,
      expect.stringContaining('The kinds are'),
    ]);
    expect(await refusal('fuel?asOf=soon', PRICES)).toEqual([
      422,
      expect.stringContaining('time of publication must be'),
    ]);
    expect(await refusal('fuel?asOf=now', '')).toEqual([
      422,
      'The upload is empty.',
    ]);
    expect((await runCommand(api.env, 'feed', 'list')).stdout).toMatch(
      /fuel: nothing imported\n {2}an upload failed at .*The upload is empty/,
    );
  });

  test('"now" is when an upload begins, so a slow one does not beat a later one', async () => {
    const priced = won => csv([fuelRow(1, { 휘발유: won })]);
    const slow = request(`${api.url}/imports/fuel?asOf=now`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${TOKEN}` },
    });
    slow.write(priced(1700));
    const folder = path.join(api.service.settings.dataDir, 'importing');
    await eventually(() => expect(readdirSync(folder)).toHaveLength(1));
    await upload(api.url, 'fuel?asOf=now', priced(1690));
    const [response] = await once(slow.end(), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect((await api.fuelStations())[0].prices.gasoline).toBe(1690);
  });

  test('a refusal names its option and no flag, in the language asked for', async () => {
    const response = await upload(api.url, 'fuel', PRICES, {
      'Accept-Language': 'ko',
      Accept: 'application/x-ndjson',
    });
    const { error } = JSON.parse(
      (await response.text()).trim().split('\n').at(-1),
    );
    expect(error).toMatchObject({
      field: 'asOf',
      message: expect.stringContaining('공개 시각이 없습니다'),
    });
  });

  test('the import token opens uploads and nothing else', async () => {
    for (const token of [`${TOKEN}x`, api.driver.token])
      expect(
        (await upload(api.url, 'fuel?asOf=now', PRICES, { token })).status,
      ).toBe(401);
    for (const route of ['feeds', 'exports/unplaced']) {
      const response = await fetch(`${api.url}/operator/${route}`, {
        headers: { Authorization: `Bearer ${TOKEN}` },
      });
      expect(response.status).toBe(401);
    }
    expect(await api.fuelStations()).toEqual([]);
  });

  test('the commands hand their work to it', async () => {
    const file = api.write(PRICES);
    const imported = await runCommand(
      api.env,
      'import',
      'fuel',
      file.path,
      '--as-of',
      '2025-03-02 09:00',
    );
    expect(imported.stderr).toMatch(
      /running server[^]*Reading[^]*Saving[^]*Done/,
    );
    expect(imported.stdout).toMatch(
      /as of 2025-03-02 09:00 KST[^]*Skipped 1: 경유 is not[^]*line 3: "문의"/,
    );
    expect(api.service.mirror.fuel.unplaced).toHaveLength(1);

    expect(
      await runCommand(api.env, 'import', 'recalls', file.path),
    ).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is not a file of this kind'),
    });

    const target = path.join(api.folder, 'unplaced.csv');
    await runCommand(api.env, 'export', 'unplaced', target);
    expect(readFileSync(target, 'utf8')).toMatch(
      /^\ufeffid,name.*\r\nA0000001,/,
    );
    expect(
      (await runCommand(api.env, 'export', 'unplaced', target)).stderr,
    ).toContain('exists');
  });
});

describe('in processes of their own', () => {
  const processes = setUpProcesses();
  const files = setUpFiles();

  test('the sample world takes no import', async () => {
    const { env } = await processes.fresh();
    writeFileSync(path.join(env.DATA_DIR, SAMPLE_MARKER), '');
    const { stderr } = await runCommand(
      env,
      'import',
      'fuel',
      files.write('x').path,
    );
    expect(stderr).toContain('sample world');
  });

  test('kill -9 in the middle of an import leaves the earlier data whole', async () => {
    const { env: fresh } = await processes.fresh();
    const env = { ...fresh, IMPORT_TOKEN: TOKEN };
    const earlier = files.write(csv(many(3, chargerRow)));
    expect(
      (
        await runCommand(
          env,
          'import',
          'chargers',
          earlier.path,
          '--as-of',
          'now',
        )
      ).code,
    ).toBe(0);

    const server = await processes.serve(env);
    const later = csv(
      many(30_000, number =>
        chargerRow(number, { statNm: '새 이름', stat: '3' }),
      ),
    );
    const progress = await upload(server.url, 'chargers?asOf=now', later, {
      Accept: 'application/x-ndjson',
    });
    let steps = '';
    for await (const text of progress.body
      .pipeThrough(new TextDecoderStream())
      .values({ preventCancel: true })) {
      steps += text;
      if (steps.includes('stations written')) break;
    }
    await server.stop('SIGKILL');
    expect(steps).not.toContain('"report"');

    const driver = await signIn((await processes.serve(env)).url);
    const { body } = await driver.get('/stations/charge', {
      lat: 37.5,
      lng: 127,
      radius: 1,
    });
    expect(body.total).toBe(3);
    expect(
      body.stations.map(({ name, counts }) => [name, counts.available]).sort(),
    ).toEqual(many(3, number => [`한빛${number}충전소`, 1]));
  });
});
