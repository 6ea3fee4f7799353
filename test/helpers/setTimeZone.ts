import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the real one changes the time zone.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = hostEnvironment.TZ;

/** Sets the IANA time zone of Date until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = initialTimeZone;
});
