/** Wording that more than one club screen uses. */

export const LEAVING =
    'The days you shared are deleted and your future bookings are freed. The club keeps the messages that you sent.';
