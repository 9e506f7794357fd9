import { createNativeSyncServer } from '../../src/platform/nativeSyncServer';

const environment = globalThis as typeof globalThis & { __DEV__: boolean };

afterEach(() => jest.restoreAllMocks());

it('removes the trailing slash of the address', () => {
  expect(createNativeSyncServer('https://127.0.0.1/').baseUrl).toBe(
    'https://127.0.0.1',
  );
});

it('accepts HTTP in a development build', () => {
  expect(createNativeSyncServer('http://127.0.0.1').baseUrl).toBe(
    'http://127.0.0.1',
  );
});

it.each(['', 'http://127.0.0.1'])(
  'sends nothing from a release build whose address is "%s"',
  async (serverUrl) => {
    jest.replaceProperty(environment, '__DEV__', false);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const server = createNativeSyncServer(serverUrl);

    await expect(
      server.fetch(new Request('http://127.0.0.1/health')),
    ).rejects.toThrow('must be an HTTPS URL');
    expect(fetchSpy).not.toHaveBeenCalled();
  },
);
