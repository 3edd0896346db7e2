export const clock = {
  /** Returns the wall-clock time in epoch milliseconds. */
  now: () => Date.now(),

  /** Returns milliseconds on a clock that the user cannot set. It may pause while the phone sleeps. */
  getMonotonicTime: () => performance.now(),

  /** Returns the IANA name of the phone's time zone. */
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,

  /** Calls `callback` after `delayMs`. Returns the function that cancels it. */
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
