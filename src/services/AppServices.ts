import type {BackupFileService} from './BackupFileService';
import type {Clock} from './Clock';
import type {Repository} from './db/Repository';
import type {DeviceAuthenticator} from './DeviceAuthenticator';
import type {LayoutDirectionService} from './LayoutDirectionService';
import type {LocationProvider} from './LocationProvider';
import type {TimePicker} from './TimePicker';

/** Every device capability that the app uses. An entry point passes them to `App`. */
export interface AppServices {
  openRepository(): Promise<Repository>;
  /** BCP 47 tag of the device's language, the default at first launch. */
  deviceLocale: string;
  clock: Clock;
  locationProvider: LocationProvider;
  authenticator: DeviceAuthenticator;
  backupFiles: BackupFileService;
  layoutDirection: LayoutDirectionService;
  TimePicker: TimePicker;
}

/** The services of a running app, whose database is open. */
export interface RuntimeServices extends AppServices {
  repository: Repository;
}
