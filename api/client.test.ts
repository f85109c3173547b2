import { listDevices } from '@/api/account';
import { createApiClient } from '@/api/client';
import { buildErrorResponse, startStubApi, type StubApi } from '@/test/server/stubApi';

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

function createClient(options: Partial<Parameters<typeof createApiClient>[0]> = {}) {
  return createApiClient({ baseUrl: api.baseUrl, getToken: () => 'secret-token', ...options });
}

describe('the API client', () => {
  it('sends the token as a bearer header', async () => {
    api.setResponse('/devices', { json: { devices: [] } });

    await listDevices(createClient());

    expect(api.listRequests('/devices')[0]?.headers.authorization).toBe('Bearer secret-token');
  });

  it("rejects with the server's error code and details", async () => {
    api.setResponse('/devices', buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 90 }));

    await expect(listDevices(createClient())).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 90 },
    });
  });

  it("treats a captive portal's HTML page as an unreachable server", async () => {
    api.setResponse('/devices', { text: '<html>Log in to this Wi-Fi</html>' });

    await expect(listDevices(createClient())).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects with the code timeout when no response arrives in time', async () => {
    api.setResponse('/devices', () => new Promise(() => undefined));

    await expect(createClient().get('/devices', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('reports a refused token', async () => {
    const onUnauthorized = jest.fn();
    api.setResponse('/devices', buildErrorResponse(401, 'unauthorized'));

    await listDevices(createClient({ onUnauthorized })).catch(() => undefined);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('ignores a 401 for a request without a token', async () => {
    const onUnauthorized = jest.fn();
    api.setResponse('/devices', buildErrorResponse(401, 'unauthorized'));

    await listDevices(createClient({ getToken: () => null, onUnauthorized })).catch(() => undefined);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('ignores a 401 for a token that has since been replaced', async () => {
    const onUnauthorized = jest.fn();
    let token = 'old-token';
    api.setResponse('/devices', () => {
      token = 'new-token';
      return buildErrorResponse(401, 'unauthorized');
    });

    await listDevices(createClient({ getToken: () => token, onUnauthorized })).catch(() => undefined);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
