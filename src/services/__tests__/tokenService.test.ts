import { createSecureStoreDouble } from '../../../dev/doubles/secureStoreDouble';
import { createSecureTokenStore } from '../tokenService';

async function signedIn() {
    const { library, phone } = createSecureStoreDouble();
    await createSecureTokenStore(library).write('first');
    return { phone, tokens: createSecureTokenStore(library) };
}

test('keeps the latest token across launches until it is cleared', async () => {
    const { tokens } = await signedIn();
    expect(await tokens.read()).toBe('first');
    await tokens.write('second');
    expect(await tokens.read()).toBe('second');
    await tokens.clear();
    expect(await tokens.read()).toBeNull();
});

test('reads while the phone is locked', async () => {
    const { phone, tokens } = await signedIn();
    phone.lock = 'locked';
    expect(await tokens.read()).toBe('first');
});

test.each(['read', 'write', 'clear'])('a refused %s rejects and leaves the token in place', async (call) => {
    const { phone, tokens } = await signedIn();
    phone.lock = 'locked since restart';
    await expect(tokens[call]('second')).rejects.toThrow('locked');
    phone.lock = 'unlocked';
    expect(await tokens.read()).toBe('first');
});

test('does not follow a backup to another phone', async () => {
    const { phone } = await signedIn();
    const restored = createSecureStoreDouble(phone.backup());
    expect(await createSecureTokenStore(restored.library).read()).toBeNull();
});
