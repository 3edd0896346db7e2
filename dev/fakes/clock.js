import { clock as realClock } from '../../adapters/clock';

/** Returns a clock that runs in real time and can also be moved by hand. */
export function createFakeClock() {
  const timers = new Set();
  let elapsedOffsetMs = 0;
  let wallOffsetMs = 0;
  let timeZone = realClock.getTimeZone();

  const getMonotonicTime = () => realClock.getMonotonicTime() + elapsedOffsetMs;

  function cancelTimer(timer) {
    timer.cancelRealTimer();
    timers.delete(timer);
  }

  function fireTimer(timer) {
    if (!timers.has(timer)) return;
    cancelTimer(timer);
    timer.callback();
  }

  return {
    now: () => realClock.now() + elapsedOffsetMs + wallOffsetMs,
    getMonotonicTime,
    getTimeZone: () => timeZone,

    startTimer(callback, delayMs) {
      const timer = { callback, dueTime: getMonotonicTime() + delayMs };
      timer.cancelRealTimer = realClock.startTimer(() => fireTimer(timer), delayMs);
      timers.add(timer);
      return () => cancelTimer(timer);
    },

    /** Lets `durationMs` pass at once, and fires the timers that fall due. */
    advance(durationMs) {
      elapsedOffsetMs += durationMs;
      [...timers].filter((timer) => timer.dueTime <= getMonotonicTime()).forEach(fireTimer);
    },

    /** Changes the date and time as the phone's settings would: no time passes. */
    shiftWallClock(offsetMs) {
      wallOffsetMs += offsetMs;
    },

    setTimeZone(name) {
      timeZone = name;
    },

    cancelAllTimers: () => [...timers].forEach(cancelTimer),
  };
}
