/** The zone in which the seed is dated. Elsewhere its "today" may be tomorrow. */
export const SEED_TIME_ZONE = 'Australia/Sydney';
