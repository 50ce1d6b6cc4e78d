#!/usr/bin/env node
import { explain } from './cli/explain';
import { program } from './cli/program';

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
