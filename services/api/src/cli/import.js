import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { checkFiles } from '../importing/files.js';
import { grouped } from '../importing/report.js';
import { koreanClock } from './koreanClock.js';
import { onServerOrStore } from './onServerOrStore.js';

// Loaded only with no server to hand the work to.
const importing = () => import('../importing/runImport.js');

async function upload(call, kind, files, { onProgress, ...options }) {
  const body = new FormData();
  for (const file of files)
    body.append('file', await openAsBlob(file.path), file.name);
  const query = new URLSearchParams(
    Object.entries(options).filter(([, value]) => value),
  );
  onProgress('Handing the work to the running server');
  const response = await call(
    'POST',
    `/imports/${encodeURIComponent(kind)}?${query}`,
    {
      body,
      headers: { Accept: 'application/x-ndjson' },
    },
  );

  const stopped =
    'The server stopped before it answered. "evfuel feed list" shows whether the import went in.';
  let outcome = { error: { message: stopped } };
  try {
    for await (const line of createInterface(Readable.fromWeb(response.body))) {
      const step = JSON.parse(line);
      if (step.progress) onProgress(step.progress);
      if (step.report || step.error) outcome = step;
    }
  } catch (cause) {
    throw new Error(stopped, { cause });
  }
  if (outcome.error) throw Object.assign(new Error(), outcome.error);
  return outcome.report;
}

const describeReport = ({
  kind,
  asOf,
  files,
  counts,
  skipped,
  held,
  notes,
}) => [
  `Imported ${kind} as of ${koreanClock(asOf)}`,
  ...files.map(
    ({ name, format, rows }) =>
      `  ${name}: ${grouped(rows)} ${rows === 1 ? 'row' : 'rows'} of ${format}`,
  ),
  ...Object.entries(counts).map(
    ([noun, count]) => `  ${noun}: ${grouped(count)}`,
  ),
  ...skipped.flatMap(({ reason, count, examples }) => [
    `Skipped ${grouped(count)}: ${reason}`,
    ...examples.map(example => `  ${example}`),
  ]),
  ...(held.count
    ? [
        `Held back ${grouped(held.count)}. Confirm what is right in the console, or import again with --confirm.`,
      ]
    : []),
  ...held.examples.map(example => `  ${example}`),
  ...notes,
];

const FLAG_HINTS = {
  asOf: 'Use --as-of.',
  replace: 'Use --replace.',
  confirm: 'Or import it again with --confirm.',
};

async function importFiles(kind, paths, { asOf, replace, confirm, json }) {
  const files = paths.map(given => ({
    path: path.resolve(given),
    name: path.basename(given),
  }));
  await checkFiles(files);

  const onProgress = step =>
    console.error(`[${process.uptime().toFixed(1).padStart(5)} s] ${step}`);
  const options = { asOf, replace, confirm, onProgress };
  const report = await onServerOrStore({
    onServer: call => upload(call, kind, files, options),
    check: async declared =>
      (await importing()).checkImport(declared, kind, { asOf }),
    onStore: async store =>
      (await importing()).runImport(store, kind, files, options),
  });
  onProgress('Done');
  console.log(
    json ? JSON.stringify(report) : describeReport(report).join('\n'),
  );
}

export const run = (...given) =>
  importFiles(...given).catch(error => {
    if (FLAG_HINTS[error.field]) error.message += ` ${FLAG_HINTS[error.field]}`;
    throw error;
  });
