// Each test file starts at the same instant and runs in real time from there, in the app and on its
// server, so that no test depends on the real date or hour. In UTC it is still the day before.
const START_TIME = Date.parse('2027-01-08T09:00:00+11:00');

export const CLOCK_OFFSET_MS = START_TIME - Date.now();

/** Moves the global Date by `offsetMs`. It also runs in the browser, so it uses no outer variable. */
export function shiftGlobalDate(offsetMs) {
  const SystemDate = Date;
  const getShiftedTime = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (_target, args) => new SystemDate(...(args.length > 0 ? args : [getShiftedTime()])),
    get: (target, name) => (name === 'now' ? getShiftedTime : target[name]),
  });
}
