import { strayModules } from '../strayModules';

const release = ['/index.ts', '/src/services/device.ts', '/contract/routes.ts', '/node_modules/expo/dev/tools.js'];

test("passes the app, the contract and a library's own dev folder", () => {
    expect(strayModules(release)).toEqual([]);
});

test('names whatever comes from dev/, e2e/ or server/', () => {
    expect(strayModules([...release, '/dev/logins.json', '/e2e/club.ts', '\\server\\app.ts'])).toEqual([
        'dev/logins.json',
        'e2e/club.ts',
        'server/app.ts',
    ]);
});

test('refuses a source map whose paths it cannot place', () => {
    expect(() => strayModules(['/home/app/index.ts', '/home/app/dev/logins.ts'])).toThrow('cannot be checked');
});
