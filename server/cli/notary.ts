#!/usr/bin/env node
import { isProblem } from '@notary/core/problem';
import { program } from 'commander';
import { OperatorError } from '../platform/operator-error';
import { demoCommand } from './demo';
import { sampleCommand } from './sample';

program.name('notary').description('The server of the Digital Notarization Platform');
program.addCommand(demoCommand);
program.addCommand(sampleCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError) && !isProblem(error)) throw error;
  console.error(isProblem(error) ? error.wording.en : error.message);
  process.exit(1);
}
