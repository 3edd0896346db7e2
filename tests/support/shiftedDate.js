// Each test file starts at the same instant and runs in real time from there, in the app and on its
// server, so that no test depends on the real date or hour. In UTC it is still the day before.
const START_TIME = Date.parse('2027-01-08T09:00:00+11:00');

const SystemDate = Date;

export const CLOCK_OFFSET_MS = START_TIME - SystemDate.now();

const getShiftedTime = () => SystemDate.now() + CLOCK_OFFSET_MS;

/** Stands in for the global Date, with the current time moved by CLOCK_OFFSET_MS. */
export const ShiftedDate = new Proxy(SystemDate, {
  construct: (_target, args) => new SystemDate(...(args.length > 0 ? args : [getShiftedTime()])),
  get: (target, name) => (name === 'now' ? getShiftedTime : target[name]),
});
