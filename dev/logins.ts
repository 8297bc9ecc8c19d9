/** The test logins and the demo club that `npm run dev` seeds. */

export const DEV_LOGINS = {
    seasoned: 'seasoned@limberday.test',
    hamstring: 'hamstring@limberday.test',
    new: 'new@limberday.test',
} as const;

export const DEV_PASSWORD = 'limberday';
export const DEMO_CLUB_CODE = 'DEMOCLUB';
