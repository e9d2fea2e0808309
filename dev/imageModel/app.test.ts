import { once } from 'node:events';

import { createImageModelApp } from './app';

let server;

beforeEach(async () => {
  server = createImageModelApp().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function sendJson(method, path, body?) {
  const response = await fetch(`http://127.0.0.1:${server.address().port}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

const forceOutcome = outcome => sendJson('PUT', '/outcome', { outcome, delayMs: 0 });
const generatePicture = () => sendJson('POST', '/v1/images/generations', { prompt: 'Draw "a fox"', size: '96x128' });

it('draws a different picture for each repetition of a prompt', async () => {
  await forceOutcome('succeed');

  const replies = await Promise.all([generatePicture(), generatePicture(), generatePicture()]);

  expect(new Set(replies.map(({ body }) => body.data[0].b64_json)).size).toBe(3);
});

it.each([
  ['fail', { status: 500, body: { error: { code: 'server_error' } } }],
  ['refuse', { status: 400, body: { error: { code: 'moderation_blocked' } } }],
  ['dropImage', { status: 200, body: { data: [] } }],
])('replies as a provider would when forced to %s', async (outcome, expectedReply) => {
  await forceOutcome(outcome);

  expect(await generatePicture()).toMatchObject(expectedReply);
});

it('lists the prompts that it received', async () => {
  await forceOutcome('refuse');
  await generatePicture();

  expect((await sendJson('GET', '/requests')).body).toEqual([
    { prompt: 'Draw "a fox"', size: '96x128', versionIndex: 0 },
  ]);
});

it('rejects an unknown outcome', async () => {
  expect((await forceOutcome('unknown')).status).toBe(400);
});
