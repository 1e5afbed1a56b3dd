import {version} from '../../package.json';
import {
  findCaptures,
  listFontFileNames,
  readCompactXml,
  readProjectBytes,
  readProjectFile,
} from './projectFiles';

const infoPlist = readCompactXml('ios/Thabat/Info.plist');
const privacyManifest = readCompactXml('ios/Thabat/PrivacyInfo.xcprivacy');
const xcodeProject = readProjectFile('ios/Thabat.xcodeproj/project.pbxproj');
const resourceFileNames = findCaptures(
  xcodeProject,
  /\/\* (\S+) in Resources \*\/,/g,
);

describe('permissions', () => {
  it('has purpose strings for Face ID and location only', () => {
    expect(
      findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key><string>[^<]/g),
    ).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('asks for approximate location', () => {
    expect(infoPlist).toContain(
      '<key>NSLocationDefaultAccuracyReduced</key><true/>',
    );
  });

  it('compiles only the when-in-use location handler', () => {
    expect(readProjectFile('ios/Podfile')).toContain(
      "setup_permissions(['LocationWhenInUse'])",
    );
  });

  it.each(['en', 'ar', 'ur'])(
    'has the app name and purpose strings in %s',
    language => {
      const strings = readProjectFile(
        `ios/Thabat/${language}.lproj/InfoPlist.strings`,
      );

      expect(findCaptures(strings, /^"(\w+)" = ".+";$/gm)).toEqual([
        'CFBundleDisplayName',
        'NSFaceIDUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ]);
    },
  );
});

describe('privacy', () => {
  it('declares no tracking', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('declares no collected data', () => {
    expect(privacyManifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'declares a reason for the %s API',
    category => {
      expect(privacyManifest).toContain(
        `NSPrivacyAccessedAPICategory${category}</string><key>NSPrivacyAccessedAPITypeReasons</key><array><string>`,
      );
    },
  );

  it('does not expose the documents directory through file sharing', () => {
    expect(infoPlist).not.toContain('UIFileSharingEnabled');
  });

  it('leaves the database under the documents directory, where it is excluded from backups', () => {
    expect(infoPlist).not.toContain('RNNitroSQLite_');
  });

  it('covers the window when the app resigns active', () => {
    expect(readProjectFile('ios/Thabat/AppDelegate.swift')).toMatch(
      /func applicationWillResignActive.*window\.addSubview\(appSwitcherCover\)/s,
    );
  });
});

describe('build', () => {
  it('registers every font in UIAppFonts', () => {
    expect(findCaptures(infoPlist, /<string>([^<]+\.ttf)</g).sort()).toEqual(
      listFontFileNames(),
    );
  });

  it('bundles every font', () => {
    expect(
      resourceFileNames.filter(fileName => fileName.endsWith('.ttf')).sort(),
    ).toEqual(listFontFileNames());
  });

  it('references the fonts in src/assets', () => {
    expect(xcodeProject).toContain('path = ../src/assets/fonts;');
  });

  it.each(['PrivacyInfo.xcprivacy', 'InfoPlist.strings'])(
    'bundles %s',
    fileName => {
      expect(resourceFileNames).toContain(fileName);
    },
  );

  it('has an app icon without an alpha channel', () => {
    const PNG_COLOR_TYPE_OFFSET = 25;
    const PNG_COLOR_TYPE_RGB = 2;

    const icon = readProjectBytes(
      'ios/Thabat/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  it('has the version of package.json in Debug and Release', () => {
    expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });
});
