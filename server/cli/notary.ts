#!/usr/bin/env node
import { isProblem } from '@notary/core/problem';
import { program } from 'commander';
import { OperatorError } from '../platform/operator-error';
import { auditCommand } from './audit';
import { demoCommand } from './demo';
import { recognizeCommand } from './recognize';
import { sampleCommand } from './sample';
import { verifyCommand } from './verify';

program.name('notary').description('The server of the Digital Notarization Platform');
program.addCommand(demoCommand);
program.addCommand(sampleCommand);
program.addCommand(recognizeCommand);
program.addCommand(verifyCommand);
program.addCommand(auditCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError) && !isProblem(error)) throw error;
  console.error(isProblem(error) ? error.wording.en : error.message);
  process.exit(1);
}
