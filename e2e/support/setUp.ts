/** Starts the product once for all journeys, and stops it afterwards. */
import { startStage } from '../../dev/stage';

export default async function setUp() {
    const { close, ...addresses } = await startStage();
    process.env.LIMBERDAY_STAGE = JSON.stringify(addresses);
    // The browser's zone, so that a journey and the app agree on what day it is.
    process.env.TZ = 'Europe/London';
    return close;
}
