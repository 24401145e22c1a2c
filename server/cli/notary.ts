#!/usr/bin/env node
import { isProblem } from '@notary/core/problem';
import { program } from 'commander';
import { OperatorError } from '../platform/operator-error';
import { auditCommand } from './audit';
import { backupCommand } from './backup';
import { demoCommand } from './demo';
import { initCommand } from './init';
import { keysCommand } from './keys';
import { officeCommand } from './office';
import { recognizeCommand } from './recognize';
import { restoreCommand } from './restore';
import { sampleCommand } from './sample';
import { serveCommand } from './serve';
import { verifyCommand } from './verify';

program.name('notary').description('The server of the Digital Notarization Platform');
program.addCommand(demoCommand);
program.addCommand(sampleCommand);
program.addCommand(recognizeCommand);
program.addCommand(verifyCommand);
program.addCommand(auditCommand);
program.addCommand(initCommand);
program.addCommand(serveCommand);
program.addCommand(officeCommand);
program.addCommand(backupCommand);
program.addCommand(restoreCommand);
program.addCommand(keysCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError) && !isProblem(error)) throw error;
  console.error(isProblem(error) ? error.wording.en : error.message);
  process.exit(1);
}
