/** The checks made at each stop of an access tour. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { layoutFaults, scaleText } from './layoutFaults';
import type { Phone } from './phone';

export const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 300 };

/** Waits until nothing has moved for a few frames. */
function stillness(page: Page) {
    return page.evaluate(async () => {
        const places = () =>
            JSON.stringify([...document.querySelectorAll('h1, button')].map((part) => part.getBoundingClientRect()));
        for (let still = 0; still < 6;) {
            const before = places();
            await new Promise(requestAnimationFrame);
            still = places() === before ? still + 1 : 0;
        }
    });
}

/** Once `sign` shows, checks the screen with axe, and its layout as it is and with text at 200%. */
export async function inspect(phone: Phone, sign: string | RegExp) {
    const { page } = phone;
    await expect(phone.text(sign).last()).toBeVisible();
    await page.waitForFunction(() => !document.querySelector('[inert]') === !document.querySelector('[aria-modal]'));
    await stillness(page);
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft([...serious, ...(await page.evaluate(layoutFaults))], `${sign}`).toEqual([]);

    await page.evaluate(scaleText, 2);
    await stillness(page);
    expect.soft(await page.evaluate(layoutFaults), `${sign} at 200%`).toEqual([]);
    await page.evaluate(scaleText, 1);
    await stillness(page);
}

/** Cuts the screen to what a keyboard leaves while `label` is typed in. The field and its button must both show. */
export async function expectAboveKeyboard(phone: Phone, label: string, button: string | Locator) {
    await phone.field(label).focus();
    await phone.page.setViewportSize(ABOVE_KEYBOARD);
    await stillness(phone.page);
    for (const part of [phone.field(label), typeof button === 'string' ? phone.button(button) : button]) {
        await expect.soft(part).toBeInViewport({ ratio: 0.98 });
    }
    await phone.page.setViewportSize(SMALL_PHONE);
    await stillness(phone.page);
}
