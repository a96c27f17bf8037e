import { millisecondsInMinute } from 'date-fns/constants';

const LOCK_TIMEOUT_MILLISECONDS = millisecondsInMinute;
// Without a limit, a picker that was left open would keep the app unlocked for days.
const SYSTEM_UI_TIMEOUT_MILLISECONDS = 30 * millisecondsInMinute;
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

export function shouldLockApp({ start, isSystemUiOpen }: BackgroundPeriod, end: ClockReading): boolean {
  const wallDuration = end.wallTime - start.wallTime;
  const isClockSetBack = wallDuration < end.monotonicTime - start.monotonicTime - CLOCK_TOLERANCE_MILLISECONDS;
  const timeout = isSystemUiOpen ? SYSTEM_UI_TIMEOUT_MILLISECONDS : LOCK_TIMEOUT_MILLISECONDS;
  return isClockSetBack || wallDuration >= timeout;
}
