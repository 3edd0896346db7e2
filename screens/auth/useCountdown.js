import { useEffect, useState } from 'react';

import { getAdapters } from '../../adapters/registry';

/** Counts down from `durationSeconds` on the wall clock, so time in the mail app counts too. */
export default function useCountdown(durationSeconds) {
  const { clock } = getAdapters();
  const [startTime, setStartTime] = useState(clock.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    return clock.startTimer(() => setCurrentTime(clock.now()), 1000);
  }, [clock, currentTime, remainingSeconds]);

  return { remainingSeconds, restartCountdown: () => setStartTime(clock.now()) };
}
