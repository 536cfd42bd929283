import { Command } from 'commander';
import { serverConfigFrom, withListenOptions, type ListenOptions } from './options';
import { runUntilStopped } from './run-until-stopped';

export const serveCommand = withListenOptions(new Command('serve'))
  .description('serve a real community')
  .action(async (options: ListenOptions) => {
    const { url } = await runUntilStopped(serverConfigFrom('serve', options));
    console.log(`Caregiver Alert Notifier is at ${url}`);
  });
