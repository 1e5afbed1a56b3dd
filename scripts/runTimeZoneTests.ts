import {spawnSync} from 'node:child_process';
import path from 'node:path';

/** UTC, a zone behind it, one whose clocks change at midnight, and two ahead of it. */
const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Africa/Cairo',
  'Asia/Karachi',
  'Pacific/Kiritimati',
];

const DATE_TEST_PATTERNS = [
  'test/utils/localDate',
  'test/utils/hijriDate',
  'test/i18n/formatters',
  'test/services/systemClock',
  'test/model/prayer/',
  'test/model/fasting/',
  'test/store/prayer/',
  'test/store/refreshToday',
];

/** Returns whether the tests pass. Each zone needs its own process, because Jest fixes `TZ` at start-up. */
function runDateTests(timeZone: string): boolean {
  process.stdout.write(`\nDate tests with TZ=${timeZone}\n`);
  const {status} = spawnSync(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      ...DATE_TEST_PATTERNS,
      ...process.argv.slice(2),
    ],
    {
      cwd: path.join(__dirname, '..'),
      env: {...process.env, TZ: timeZone},
      stdio: 'inherit',
    },
  );
  return status === 0;
}

const failedTimeZones = TIME_ZONES.filter(timeZone => !runDateTests(timeZone));
if (failedTimeZones.length > 0) {
  throw new Error(`The date tests failed in ${failedTimeZones.join(', ')}.`);
}
