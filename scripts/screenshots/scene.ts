import type {Language} from '../../src/utils/language';
import type {AppDriver} from './createAppDriver';

/** One state of the app, reached from a freshly loaded preview. */
export interface Scene {
  name: string;
  /** Preview query parameters, over those of the Ramadan sample. An empty value removes one. */
  query?: Record<string, string>;
  /** A main screen, which is also captured whole, at 320 pt and at tablet width. */
  isMain?: boolean;
  open?(app: AppDriver): Promise<void>;
}

export const NO_RECORDS = {sampleData: 'empty', date: '2027-01-10'};

export function buildSceneUrl(
  baseUrl: string,
  scene: Scene,
  language: Language,
  theme: string,
): string {
  const parameters = Object.entries({
    sampleData: 'ramadan',
    language,
    theme,
    ...scene.query,
  });
  return `${baseUrl}?${new URLSearchParams(parameters.filter(([, value]) => value !== ''))}`;
}
