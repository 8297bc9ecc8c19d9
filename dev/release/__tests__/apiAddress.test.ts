import { REPOSITORY, runExpo } from '../runExpo';

function load(apiUrl, file = 'app.config') {
    jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
    jest.resetModules();
    return jest.requireActual(`../../../${file}`);
}

afterEach(() => jest.restoreAllMocks());

test.each(['https://api.example.com', 'https://example.com:8443/limberday/', 'HTTPS://API.example.com'])(
    'the release accepts %s',
    (apiUrl) => expect(load(apiUrl).name).toBe('Limberday'),
);

test.each([
    undefined,
    '',
    'http://api.example.com',
    'api.example.com',
    'https://',
    'https:api.example.com',
    'https:///health',
    'https://api.example.com:port',
    'https://api.example.com ',
    'https://user:secret@api.example.com',
    'https://api.example.com?club=1',
])('the release refuses %j', (apiUrl) => {
    expect(() => load(apiUrl)).toThrow('Set EXPO_PUBLIC_API_URL');
});

test('Expo shows the refusal without a stack trace', async () => {
    const settings = { EXPO_PUBLIC_API_URL: 'http://api.example.com' };
    const { code, stderr } = await runExpo(REPOSITORY, ['config'], settings).catch((error) => error);
    expect(code).toBe(1);
    expect(stderr).toContain("Set EXPO_PUBLIC_API_URL to the server's HTTPS address");
    expect(stderr).not.toContain('node_modules');
});

test('Metro does not reuse code that was compiled for another address', () => {
    const cacheFor = (apiUrl) => load(apiUrl, 'metro.config').cacheVersion;
    expect(cacheFor('https://staging.example.com')).not.toBe(cacheFor('https://api.example.com'));
});
