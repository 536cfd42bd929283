import { log } from '../common/log';
import type { ServerConfig } from '../config/server-config';
import { startServer, type RunningServer } from '../start-server';

/** Starts the server, and shuts it down cleanly on SIGINT or SIGTERM. */
export const runUntilStopped = async (config: ServerConfig): Promise<RunningServer> => {
  const server = await startServer(config);
  let stopping: Promise<void> | undefined;
  const shutDown = (signal: string): void => {
    stopping ??= server.stop().then(() => {
      log.info({ signal }, 'stopped');
      process.exit(0);
    });
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  return server;
};
