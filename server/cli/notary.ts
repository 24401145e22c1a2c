#!/usr/bin/env node
import { isProblem } from '@notary/core/problem';
import { program } from 'commander';
import { OperatorError } from '../platform/operator-error';

program.name('notary').description('The server of the Digital Notarization Platform');

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError) && !isProblem(error)) throw error;
  console.error(isProblem(error) ? error.wording.en : error.message);
  process.exit(1);
}
