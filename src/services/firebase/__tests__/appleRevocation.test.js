import { revokeAppleCode } from '../appleRevocation';

const AUTH = { config: { apiKey: 'api-key' }, currentUser: { getIdToken: async () => 'id-token' } };
const AUTHORIZATION = { authorizationCode: 'code', bundleId: 'app.futaba' };

const mockFetch = (status) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}', { status }));

afterEach(() => jest.restoreAllMocks());

test('posts the authorization code with tokenType CODE', async () => {
  const fetchMock = mockFetch(200);
  await revokeAppleCode(AUTH, AUTHORIZATION);

  const [url, { method, headers, body }] = fetchMock.mock.calls[0];
  expect([method, url]).toEqual([
    'POST',
    'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=api-key',
  ]);
  expect(headers['X-Ios-Bundle-Identifier']).toBe('app.futaba');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'id-token',
  });
});

test('rejects with the status of a failed request', async () => {
  mockFetch(400);
  await expect(revokeAppleCode(AUTH, AUTHORIZATION)).rejects.toThrow('status 400');
});
