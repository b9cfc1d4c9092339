// No compiler reads android/ or ios/ in CI, so these tests pin the settings that security relies on.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { version } from '../package.json';

const readText = filePath => readFileSync(filePath, 'utf8');

describe('android', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const mainActivity = readText('android/app/src/main/java/com/paraphe/app/MainActivity.kt');
  const buildScript = readText('android/app/build.gradle');

  test('starts the registered component in a window with FLAG_SECURE', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
    expect(mainActivity).toMatch(
      /^ +window\.addFlags\(WindowManager\.LayoutParams\.FLAG_SECURE\)/m,
    );
  });

  test('disables backup and device transfer', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test('leaves usesCleartextTraffic to the React Native plugin, which disables it in release', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
    expect(manifest).not.toContain('networkSecurityConfig');
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });

  test('does not sign a release with the debug key', () => {
    expect(buildScript.match(/signingConfig .*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  test('has the icon that notificationPresenter names', () => {
    expect(existsSync('android/app/src/main/res/drawable/ic_notification.xml')).toBe(true);
  });
});

describe('ios', () => {
  const infoPlist = readText('ios/Paraphe/Info.plist');
  const project = readText('ios/Paraphe.xcodeproj/project.pbxproj');

  test('starts the registered component', () => {
    expect(readText('ios/Paraphe/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
  });

  test('keeps App Transport Security on', () => {
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(infoPlist).not.toContain('NSExceptionDomains');
  });

  test('sets ENTRY_FILE in the Debug configuration only', () => {
    const matches = [...project.matchAll(/ENTRY_FILE = .*?name = (\w+);/gs)];
    expect(matches.map(([, configurationName]) => configurationName)).toEqual(['Debug']);
  });

  test('has the version of package.json', () => {
    expect(project.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([version, version]);
  });

  test('registers every font in assets/fonts', () => {
    const fontFiles = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));
    expect(infoPlist.match(/(?<=fonts\/).*\.ttf/g)).toEqual(fontFiles);
  });

  test.each(['en', 'fr'])('translates every usage description to %s', locale => {
    const translations = readText(`ios/Paraphe/${locale}.lproj/InfoPlist.strings`);
    expect(translations.match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
  });

  test('binds the biometric key to the currently enrolled face or fingerprints', () => {
    const librarySource = readText(
      'node_modules/react-native-biometrics/ios/ReactNativeBiometrics.m',
    );
    expect(librarySource.match(/kSecAccessControlBiometry\w+/g)).toEqual([
      'kSecAccessControlBiometryCurrentSet',
    ]);
  });
});
