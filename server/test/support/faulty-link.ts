import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * A TCP proxy on loopback in front of a test's own server, closed when the test ends.
 * Give a client its `url`, then break the link.
 */
export const startFaultyLink = async (serverUrl: string) => {
  const port = Number(new URL(serverUrl).port);
  const sockets = new Set<Socket>();
  let mode: 'open' | 'cut' | 'swallowing' = 'open';
  let delayMs = (): number => 0;

  const relay = (from: Socket, to: Socket) => {
    let inOrder: Promise<unknown> = Promise.resolve();
    const later = (act: () => unknown) => {
      if (mode === 'swallowing') return;
      const ms = delayMs();
      const due = ms > 0 && new Promise(resolve => setTimeout(resolve, ms));
      inOrder = inOrder.then(() => due).then(act);
    };
    sockets.add(from);
    from.on('error', () => undefined);
    from.on('data', chunk => later(() => to.write(chunk)));
    from.on('close', () => {
      sockets.delete(from);
      later(() => to.end());
    });
  };

  const proxy = createServer({ noDelay: true }, client => {
    if (mode === 'cut') return void client.destroy();
    const server = connect({ host: '127.0.0.1', port, noDelay: true });
    relay(client, server);
    relay(server, client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const drop = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => {
    drop();
    proxy.close();
  });

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    isSwallowing: () => mode === 'swallowing',
    /** Ends every connection. New ones work. */
    drop,
    /** Ends every connection, and refuses new ones until `heal`. */
    cut() {
      mode = 'cut';
      drop();
    },
    /** Loses every byte and every close, both ways, so that each end thinks the link is up. */
    swallow() {
      mode = 'swallowing';
    },
    /** Holds each chunk back, in order, for real milliseconds: a number, or a function giving one. */
    delay(ms: number | (() => number)) {
      delayMs = typeof ms === 'number' ? () => ms : ms;
    },
    /** Works again, with no delay. Connections that lost bytes are ended. */
    heal() {
      if (mode === 'swallowing') drop();
      mode = 'open';
      delayMs = () => 0;
    },
  };
};
