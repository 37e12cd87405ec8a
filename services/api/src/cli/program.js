import { readFileSync } from 'node:fs';
import { Command } from 'commander';

const { version, description } = JSON.parse(
  readFileSync(new URL('../../../../package.json', import.meta.url), 'utf8'),
);

/** A command's module, with its `run`, is loaded only when it runs, so that every other starts fast. */
const lazily =
  load =>
  async (...args) =>
    (await load()).run(...args);

// The features take a while to load, and only the help of `import` names their kinds.
const isImportHelp =
  process.argv.includes('import') &&
  ['help', '--help', '-h'].some(word => process.argv.includes(word));
const importKinds = isImportHelp
  ? (await import('../features/index.js')).DECLARED.importKinds
  : {};

export const program = new Command('evfuel')
  .description(description)
  .version(version)
  .showHelpAfterError('(see evfuel --help)');

program
  .command('serve')
  .description('run the backend on the imported data')
  .action(lazily(() => import('./serve.js')));

program
  .command('operator <name>')
  .description(
    "create a console operator, or replace one's password, and print the new password",
  )
  .option('--password-stdin', 'read the password from standard input instead')
  .option('--remove', 'remove the operator')
  .action(lazily(() => import('./operator.js')));

program
  .command('backup')
  .description('copy the database and the road graph, also while serving')
  .argument('<folder>', 'a new folder')
  .action(lazily(() => import('./backup.js')));

program
  .command('restore')
  .description('restore a backup where there is no database yet')
  .argument('<folder>', 'a folder made by evfuel backup')
  .action(lazily(() => import('./restore.js')));

program
  .command('import')
  .description("import publishers' files, all or nothing")
  .argument('<kind>', Object.keys(importKinds).join(', '))
  .argument('<file...>')
  .option(
    '--as-of <time>',
    'when the files were published: now, a date, or "2026-02-20 09:00" in Korea',
  )
  .option(
    '--replace',
    'the files are the whole list: remove whatever they lack, however much',
  )
  .option('--confirm', 'the files are right: hold nothing back as implausible')
  .option('--json', 'print the report as JSON')
  .action(lazily(() => import('./import.js')));

program
  .command('export')
  .description('write a table as CSV, to fill in and import again')
  .argument(
    '<what>',
    'unplaced (the fuel stations with no position), toll-fares, toll-gates, toll-sections or toll-rates',
  )
  .argument('[file]', 'a new file (default: standard output)')
  .action(lazily(() => import('./export.js')));

const feed = program.command('feed').description('show or schedule the feeds');
const feedAction = lazily(() => import('./feed.js'));
feed
  .command('list', { isDefault: true })
  .description("show each feed's age and last error")
  .action(feedAction);
feed
  .command('set <kind> <source...>')
  .description('schedule a kind of import, or charger-sync, from files or URLs')
  .option('--every <minutes>', 'how often to look (default: 60)')
  .option(
    '--key-stdin',
    "read the charger sync's service key from standard input",
  )
  .option(
    '--daily-calls <count>',
    "the charger sync's call budget (default: 1000)",
  )
  .action(feedAction);
feed
  .command('run <kind>')
  .description('run a scheduled feed now')
  .action(feedAction);
feed
  .command('stop <kind>')
  .description('end a schedule; its data stays')
  .action(feedAction);
