import type {AppServices} from '../../src/services/AppServices';
import {systemClock} from '../../src/services/systemClock';
import {createFakeAuthenticator} from '../fakes/createFakeAuthenticator';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakeLocationProvider} from '../fakes/createFakeLocationProvider';
import {browserBackupFiles} from './browserBackupFiles';
import BrowserTimePicker from './BrowserTimePicker';
import {openPreviewRepository} from './openPreviewRepository';
import type {PreviewOptions} from './previewOptions';

/** 12 Ramadan 1448. */
const RAMADAN_SAMPLE_DATE = '2027-02-19';

export type PreviewServices = Omit<AppServices, 'layoutDirection'>;

export function createPreviewServices(
  options: PreviewOptions,
): PreviewServices {
  const date =
    options.date ??
    (options.sampleData === 'ramadan' ? RAMADAN_SAMPLE_DATE : undefined);
  const clock = date
    ? createFakeClock(`${date}T12:00:00`, systemClock.getTimeZone())
    : systemClock;

  return {
    openRepository: () => openPreviewRepository(options, clock),
    deviceLocale: navigator.language,
    clock,
    locationProvider: createFakeLocationProvider(options.location),
    authenticator: createFakeAuthenticator(
      options.authResult === 'available' ? 'authenticated' : options.authResult,
    ),
    backupFiles: browserBackupFiles,
    TimePicker: BrowserTimePicker,
  };
}
