import { createApiClient } from './client';
import { translateError } from './errors';

function createTestClient(...responses) {
  globalThis.fetch = jest.fn(async () => responses.shift());
  const onSessionEnd = jest.fn();
  const api = createApiClient({ apiUrl: 'http://127.0.0.1', onSessionEnd, onNetworkError() {} });
  return { api, onSessionEnd };
}

function createRateLimitResponse(waitSeconds) {
  return Response.json(
    { code: 'rate_limited' },
    { status: 429, headers: { 'Retry-After': waitSeconds } },
  );
}

test('a 429 with a short wait is retried', async () => {
  const { api } = createTestClient(createRateLimitResponse(1), Response.json({ status: 'ok' }));
  expect(await api.get('/health')).toEqual({ status: 'ok' });
});

test('a 429 with a long wait reports the wait', async () => {
  const { api } = createTestClient(createRateLimitResponse(1200));
  expect(await api.get('/health').catch(translateError)).toBe(
    'Too many tries. Please wait 20 minutes.',
  );
});

test('a 403 other than account_suspended keeps the session', async () => {
  const { api, onSessionEnd } = createTestClient(
    Response.json({ code: 'forbidden' }, { status: 403 }),
  );
  await Promise.allSettled([api.get('/admin/summary')]);
  expect(onSessionEnd).not.toHaveBeenCalled();
});

test.each([
  [413, 'file_too_large'],
  [502, 'internal_error'],
])('a plain-text %i becomes the code %s', async (status, expectedCode) => {
  const { api } = createTestClient(new Response('plain text', { status }));
  await expect(api.get('/health')).rejects.toMatchObject({ code: expectedCode });
});
