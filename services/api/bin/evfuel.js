#!/usr/bin/env node
import { addPlanCommand } from '../src/cli/plan/command.js';
import { program } from '../src/cli/program.js';

// The service knows nothing of the stand-in, so the sample world is handed in from here.
addPlanCommand(program, async options =>
  (await import('#stand-in/sampleService.js')).openSampleService(options),
);

try {
  await program.parseAsync();
} catch (error) {
  const showStack = process.env.LOG_LEVEL === 'debug';
  console.error(showStack ? error : `evfuel: ${error.message}`);
  process.exitCode = 1;
}
