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
