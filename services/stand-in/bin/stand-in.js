#!/usr/bin/env node
import { once } from 'node:events';
import { Command } from 'commander';

const PORT = process.env.PORT || '3000';

async function serve({ port, fresh = false }) {
  const stopAsked = Promise.race(
    ['SIGINT', 'SIGTERM', 'disconnect'].map(name => once(process, name)),
  );
  const { startStandIn } = await import('../src/launch.js');
  const { url, operator, close } = await startStandIn({
    port,
    fresh,
    onBuild: () => console.log('Generating the sample world…'),
  });
  console.log(`The stand-in serves sample data at ${url}`);
  console.log(
    `Its console is at ${url}/console: sign in as ${operator.name} with ${operator.password}`,
  );
  if (process.connected) process.send({ url, operator });
  await stopAsked;
  await close();
  if (process.connected) process.disconnect();
}

const program = new Command('stand-in')
  .description('The backend on a sample world, and controls that script it')
  .option('--url <url>', 'the running stand-in', `http://127.0.0.1:${PORT}`);

async function call(name, request) {
  const { url } = program.opts();
  const response = await fetch(
    new URL(`/stand-in/${name}`, url),
    request,
  ).catch(cause => {
    throw new Error(
      `No stand-in answers at ${url}. Start one with "stand-in serve".`,
      { cause },
    );
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.error.message);
  console.log(
    Object.keys(reply).length ? JSON.stringify(reply, null, 2) : 'Done.',
  );
}

/** A command whose arguments and options are the control's JSON fields, by name. */
const control = (usage, description) =>
  program
    .command(usage)
    .description(description)
    .action(function () {
      const fields = this.registeredArguments.map((argument, index) => [
        argument.name(),
        this.args[index],
      ]);
      return call(this.name(), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...Object.fromEntries(fields), ...this.opts() }),
      });
    });

program
  .command('serve')
  .description('serve the sample world')
  .option('--port <port>', 'the port, or 0 for any free one', PORT)
  .option('--fresh', 'use a private, unchanging copy, removed on exit')
  .action(serve);

control(
  'fuel-price <stationId> <fuelType> <won>',
  'set a price; 0 is "not sold"',
);
control('sanction <stationId>', 'list a fuel station as sanctioned');
control('lose-position <stationId>', 'leave a fuel station with no position');
control(
  'estimate-position <stationId>',
  'make the position of a fuel station an estimate',
);
control('fill-station <stationId>', 'make every charger busy');
control('free-station <stationId>', 'make every charger available');
control('subsidy <regionCode> <status> [remaining]', "set a region's intake");
control('recall <modelName> [title]', 'issue a sample recall');
control(
  'inbox <kind> <title> <body> [barcode]',
  'publish a notice, event or coupon',
).option('--popup', 'show it as a popup too');
control('fail <status> [times] [path]', 'refuse the next calls');
control('revoke-sessions', 'sign every driver out');
control('reset', 'undo every control and forget every driver');
program
  .command('reports')
  .description('list the reports that drivers sent')
  .action(() => call('reports'));

await program.parseAsync().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
