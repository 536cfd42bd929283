import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { cliFile } from '../support/build-server';
import { startFaultyLink } from '../support/faulty-link';
import { connectPhone, eventually, spawnServer, spawnWing } from '../support/server-process';
import { emptyStorage } from '../support/storage';

/** A request that the server has begun on, and whose body is held back. */
const beginPost = async (url, token) => {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const post = request(url, { method: 'POST', headers });
  await once(post, 'continue');
  return post;
};

test('SIGTERM lets a request finish, and phones come back by themselves', async () => {
  const { home, server, storage, ana, ben, edith } = await spawnWing();
  const phone = await connectPhone(server, ana);
  const farPhone = storage.databaseUrl && (await connectPhone(await spawnServer(storage), ben));
  const alertId = await home.press(edith);
  const take = await beginPost(`${server.url}/alerts/${alertId}/take`, ana.token);

  const stopping = server.stop();
  await eventually(() => expect(phone.socket.connected).toBe(false));
  const [answer] = await once(take.end('{}'), 'response');

  expect(await json(answer)).toMatchObject({ state: 'taken' });
  expect(await stopping).toBe(0);
  expect(server.log).toContain('"msg":"stopped"');
  if (farPhone) await farPhone.hears('alert:taken', alertId);

  await server.start();
  await eventually(() => expect(phone.socket.connected).toBe(true));
  await phone.hears('alert:new', await home.press(edith));
});

test('neither a dead phone link nor a request that never ends holds up a clean stop', async () => {
  const { home, server, ana } = await spawnWing();
  const link = await startFaultyLink(server.url);
  await connectPhone(link, ana);
  link.swallow();
  const cutOff = once(await beginPost(`${server.url}/feed/alerts`, home.feed.key), 'error');

  expect(await server.stop('SIGINT')).toBe(0);

  expect(server.log).toContain('"msg":"stopped"');
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('under npm it stops with the shell that started it', async () => {
  const { dataDir } = await emptyStorage();
  const command = [process.execPath, cliFile, 'serve', '--port', '0', '--data', dataDir];
  const shell = spawn('sh', ['-c', '"$@"; true', 'sh', ...command], {
    env: { PATH: process.env.PATH, npm_package_name: 'caregiver-alerts' },
  });
  await once(shell.stdout, 'data');

  shell.kill();

  expect(await text(shell.stderr)).toContain('"msg":"stopped"');
});
