import { millisecondsInMinute } from 'date-fns/constants';

const LOCK_TIMEOUT_MILLISECONDS = millisecondsInMinute;
// The system corrects the wall clock in small steps.
const CLOCK_TOLERANCE_MILLISECONDS = 2000;

/** Neither clock is enough alone: the user can set `wallTime`, and `monotonicTime` stops while the phone sleeps. */
export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export interface BackgroundPeriod {
  start: ClockReading;
  /** The app had opened a picker, the scanner or another system screen, which Android reports as the background. */
  isSystemUiOpen: boolean;
}

/** With `isSystemUiOpen`, only the time that the phone slept counts, since the user cannot have spent it there. */
export function shouldLockApp({ start, isSystemUiOpen }: BackgroundPeriod, end: ClockReading): boolean {
  const wallDuration = end.wallTime - start.wallTime;
  const sleepDuration = wallDuration - (end.monotonicTime - start.monotonicTime);
  const isClockSetBack = sleepDuration < -CLOCK_TOLERANCE_MILLISECONDS;
  return isClockSetBack || (isSystemUiOpen ? sleepDuration : wallDuration) >= LOCK_TIMEOUT_MILLISECONDS;
}
