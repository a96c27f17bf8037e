import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only an assignment to the real one changes the zone.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = realEnvironment.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = initialTimeZone;
});

/** Changes the local time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  realEnvironment.TZ = timeZone;
}
