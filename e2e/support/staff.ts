/** Steps that the Staff, Consensus and Ask journeys share. Each starts from any tab. */
import { expect } from '@playwright/test';

import type { Phone } from './phone';

export async function openRoom(phone: Phone, room: 'Performance' | 'Medical' | 'Recovery' | 'Consensus') {
    await phone.tab('Staff');
    await phone.tap(new RegExp(room === 'Consensus' ? '^Consensus' : `^${room} room`));
    await expect(phone.page.getByRole('heading', { name: room, exact: true })).toBeVisible();
}

export async function switchOn(phone: Phone, name: 'Share with Consensus' | 'AI answers') {
    await phone.tab('More');
    await phone.toggle(name).click();
    await expect(phone.toggle(name)).toBeChecked();
}

export function tickBox(phone: Phone, name: string | RegExp) {
    return phone.page.getByRole('checkbox', { name });
}
