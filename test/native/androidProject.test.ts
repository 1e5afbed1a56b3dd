import {version} from '../../package.json';
import {findCaptures, readCompactXml, readProjectFile} from './projectFiles';

const mainManifest = readCompactXml('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(
  'android/app/src/main/java/app/thabat/journal/MainActivity.kt',
);

const REQUESTED_PERMISSION_PATTERN =
  /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
const REMOVED_PERMISSION_PATTERN =
  /<uses-permission android:name="android\.permission\.(\w+)"[^>]*tools:node="remove"/g;

describe('permissions', () => {
  it('requests only coarse location', () => {
    expect(findCaptures(mainManifest, REQUESTED_PERMISSION_PATTERN)).toEqual([
      'ACCESS_COARSE_LOCATION',
    ]);
  });

  it('removes the storage permissions of dependencies', () => {
    expect(findCaptures(mainManifest, REMOVED_PERMISSION_PATTERN)).toEqual([
      'WRITE_EXTERNAL_STORAGE',
      'READ_EXTERNAL_STORAGE',
    ]);
  });

  it('removes INTERNET from release builds', () => {
    const manifest = readCompactXml(
      'android/app/src/release/AndroidManifest.xml',
    );

    expect(findCaptures(manifest, REMOVED_PERMISSION_PATTERN)).toEqual([
      'INTERNET',
    ]);
  });
});

describe('privacy', () => {
  it('disables backups', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
  });

  it('applies the data extraction rules', () => {
    expect(mainManifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    sectionName => {
      const [section] = findCaptures(
        readCompactXml(
          'android/app/src/main/res/xml/data_extraction_rules.xml',
        ),
        new RegExp(`<${sectionName}>(.*)</${sectionName}>`, 'g'),
      );

      expect(
        findCaptures(section, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
        'device_root',
        'device_file',
        'device_database',
        'device_sharedpref',
      ]);
    },
  );

  it('disables the app switcher screenshot from API 33', () => {
    expect(mainActivity).toContain('setRecentsScreenshotEnabled(false)');
  });

  it('secures the unfocused window below API 33', () => {
    expect(mainActivity).toContain('else window.addFlags(FLAG_SECURE)');
  });
});

describe('build', () => {
  it('copies the fonts from src/assets before each build', () => {
    expect(buildScript).toContain('from "$rootDir/../src/assets"');
    expect(buildScript).toContain('include "fonts/*.ttf"');
    expect(buildScript).toContain('dependsOn syncFontAssets');
  });

  it('packages the copied fonts as assets', () => {
    expect(buildScript).toContain('main.assets.srcDir fontAssetsDirectory');
  });

  it('reads the signing passwords from Gradle properties', () => {
    expect(findCaptures(buildScript, /(?:store|key)Password (.+)/g)).toEqual([
      'THABAT_UPLOAD_STORE_PASSWORD',
      'THABAT_UPLOAD_KEY_PASSWORD',
    ]);
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it.each([
    ['values', 'Thabat'],
    ['values-ar', 'ثبات'],
    ['values-ur', 'ثبات'],
  ])('names the app in %s', (directoryName, expectedName) => {
    expect(
      readCompactXml(`android/app/src/main/res/${directoryName}/strings.xml`),
    ).toContain(`<string name="app_name">${expectedName}</string>`);
  });
});
