#!/usr/bin/env node
import { program } from '../src/cli/program.js';

try {
  await program.parseAsync();
} catch (error) {
  const showStack = process.env.LOG_LEVEL === 'debug';
  console.error(showStack ? error : `evfuel: ${error.message}`);
  process.exitCode = 1;
}
