import { expect, test } from 'vitest';
import { connectSocket } from './support/test-phone';
import { startTestServer } from './support/test-server';
import { startWing } from './support/wing';

const next = (socket, event) => new Promise(resolve => socket.once(event, resolve));

test('a call and a message cross two servers, and the call ends when one of them stops', async () => {
  const { home, ana, ben } = await startWing({}, { flowing: true });
  const second = await startTestServer({ flowing: true, databaseUrl: home.config.databaseUrl });
  const caller = await connectSocket(home.url, { token: ana.token });
  const callee = await connectSocket(second.url, { token: ben.token });
  await second.settle();

  const texted = next(callee, 'message:new');
  const chat = (await ana.post('/conversations', { memberIds: [ben.id] })).body;
  await ana.post('/messages', { conversationId: chat.id, body: 'Calling you' });
  expect(await texted).toMatchObject({ body: 'Calling you' });

  const rung = next(callee, 'call:invite');
  const { callId } = await caller.emitWithAck('call:invite', { calleeId: ben.id });
  expect(await rung).toMatchObject({ callId });
  const accepted = next(caller, 'call:accept');
  await callee.emitWithAck('call:accept', { callId });
  await accepted;

  // Longer than one PostgreSQL notification can hold.
  const signal = { description: { type: 'offer', sdp: 'a'.repeat(10_000) } };
  const signalled = next(callee, 'call:signal');
  await caller.emitWithAck('call:signal', { callId, signal });
  expect(await signalled).toEqual({ callId, signal });

  const ended = next(caller, 'call:end');
  await second.stop();
  await home.advance(20_000);
  expect(await ended).toEqual({ callId, reason: 'lost' });
});
