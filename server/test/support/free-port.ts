import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

/** From below the range that the system hands out, so that it stays free across a restart. */
export const freePort = () =>
  new Promise<number>(resolve => {
    const port = randomInt(12_000, 32_000);
    const server = createServer()
      .on('error', () => resolve(freePort()))
      .listen(port, '127.0.0.1', () => server.close(() => resolve(port)));
  });
