import 'reflect-metadata';
import { program } from 'commander';
import { SetupError } from '../common/setup-error';
import { backupCommand } from './backup.command';
import { codeCommand } from './code.command';
import { demoCommand } from './demo.command';
import { restoreCommand } from './restore.command';
import { serveCommand } from './serve.command';
import { setupCommand } from './setup.command';

program
  .name('caregiver-alerts')
  .description("Puts a resident's call for help on every assigned caregiver's phone.")
  .addCommand(demoCommand)
  .addCommand(setupCommand)
  .addCommand(serveCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(codeCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A port in use or a missing file is the installer's to fix, and a stack would not help them.
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof SetupError) && !isSystemError) throw error;
  program.error(error.message);
}
