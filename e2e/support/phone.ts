/** The app as a player uses it. */
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

export const PASSWORD = 'a long password';

export class Phone {
    email = '';

    constructor(
        readonly page: Page,
        readonly appUrl: string,
        readonly apiUrl: string,
    ) {}

    static async on(page: Page, { appUrl, apiUrl }: { appUrl: string; apiUrl: string }) {
        await page.addInitScript(`globalThis.previewApiUrl = ${JSON.stringify(apiUrl)}`);
        return new Phone(page, appUrl, apiUrl);
    }

    /** Visible text. Screens under the current one stay in the page, hidden. */
    text(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    button(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    tap(name: string | RegExp) {
        return this.button(name).click();
    }

    choose(name: string | RegExp) {
        return this.page.getByRole('radio', { name, exact: true }).click();
    }

    tab(name: string) {
        return this.page.getByRole('tab', { name }).click();
    }

    field(label: string) {
        return this.page.getByRole('textbox', { name: label, exact: true });
    }

    toggle(name: string | RegExp) {
        return this.page.getByRole('switch', { name });
    }

    /** Creates an account. "seasoned" and "hamstring" land on Home with their history, and any other name on the first run. */
    async signUp(persona = 'new') {
        this.email = `${persona}+${randomUUID().slice(0, 8)}@limberday.test`;
        await this.page.goto(this.appUrl);
        await this.tab('Create account');
        await this.submitCredentials('Create account');
    }

    async submitCredentials(button: string, password = PASSWORD) {
        await this.field('Email').fill(this.email);
        await this.field('Password').fill(password);
        await this.tap(button);
    }

    /** A new player on Home, with no health data and no club. */
    async startEmpty() {
        await this.signUp('blank');
        await expect(this.text('Log data to get a score')).toBeVisible();
    }

    /** A player on Home with 13 weeks of history and a data score of 80. */
    async startSeasoned() {
        await this.signUp('seasoned');
        await this.expectScore(80);
    }

    /** On Home or on the body map. */
    async expectScore(score: number) {
        const ring = this.page.getByRole('img', { name: `Readiness ${score} of 100` });
        await expect(ring.or(this.text(new RegExp(`^Readiness ${score}$`)))).toBeVisible();
    }

    /** A region on the figure that is showing, or its "hatch" or "outline". */
    shape(name: string) {
        return this.page.getByTestId(name).filter({ visible: true });
    }

    async logNight(hours: string) {
        await this.tap(/^Log last night/);
        await this.field('Hours').fill(hours);
        await this.tap('Save');
    }

    openBodyMap() {
        return this.tap(/Open the body map/);
    }

    /** From Home and back to it, through the list of regions. */
    async mark(view: 'Front' | 'Back', region: string, feel: 'Loose' | 'Stiff' | 'Sore') {
        await this.openBodyMap();
        await this.tab(view);
        await this.tap('List');
        await this.tap(new RegExp(`^${region}(,|$)`));
        await this.choose(feel);
        await this.tap('Go back');
    }

    /** From the body map to the pain flow's result. */
    async logPain(region: string, type: string, severity: number) {
        await this.tap('Hurts');
        await this.tap('List');
        await this.tap(new RegExp(`^${region}(,|$)`));
        await this.tap(new RegExp(`^${type}`));
        await this.choose(String(severity));
    }

    /** Leaves the app and comes back to it. With `page.clock` installed, `at` moves the clock meanwhile. */
    async comeBack(at?: string | Date) {
        const show = (state: string) =>
            this.page.evaluate(`
                Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
                document.dispatchEvent(new Event('visibilitychange'));`);
        await show('hidden');
        if (at) await this.page.clock.setSystemTime(at);
        await show('visible');
    }

    /** Sets what a stand-in works from: `health` takes a HealthScene, and `reminders` its recording. */
    async setStandIn(name: 'health' | 'reminders', value: unknown) {
        if (!this.page.url().startsWith(this.appUrl)) await this.page.goto(this.appUrl);
        await this.page.evaluate(({ key, text }) => localStorage.setItem(key, text), {
            key: `preview/${name}`,
            text: JSON.stringify(value),
        });
    }

    reminders() {
        return this.page.evaluate(() => JSON.parse(localStorage.getItem('preview/reminders') ?? '{}'));
    }

    async expectReminders(...times: string[]) {
        await expect.poll(async () => (await this.reminders()).pending?.map(({ time }) => time)).toEqual(times);
    }

    /** Cuts the app off from the server while still letting the page reload, as on a phone with no signal. */
    async loseServer() {
        await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    }
}
