import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { DEVICE } from '../deviceFormat';
import * as playerFormats from '../formats';
import { createVault } from '../vaultService';
import version1 from './version1.json';

const formats = [DEVICE, ...Object.values(playerFormats)];

describe.each(Object.entries(version1))('%s, as the first release wrote it', (name, stored) => {
    test('opens whole', async () => {
        const format = formats.find((each) => each.name === name.split('/')[0]);
        const storage = createMemoryStorage(new Map([[`limberday/me/${name}`, JSON.stringify(stored)]]));
        expect(await createVault(storage, 'me').read({ ...format, name })).toEqual({ value: stored.data });
    });
});
