// Generates the native projects in a temporary directory and checks the permissions that they declare.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, ROOT_DIRECTORY, runExpo } from './runExpo';

const EXPECTED_IOS_USAGE_KEYS = [
  // Added by the dev launcher, whose build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

function checkIosProject(targetDirectory: string): void {
  const infoPlist = readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(
    readFileSync(`${targetDirectory}.xcodeproj/project.pbxproj`, 'utf8'),
    /Strip Local Network Keys for Release/,
  );

  const privacyManifest = readFileSync(path.join(targetDirectory, 'PrivacyInfo.xcprivacy'), 'utf8');
  assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
}

function checkAndroidProject(mainDirectory: string): void {
  const manifest = readFileSync(path.join(mainDirectory, 'AndroidManifest.xml'), 'utf8');
  const permissions = manifest
    .match(/<uses-permission [^>]+>/g)
    ?.filter(element => !element.includes('tools:node="remove"'))
    .map(element => /android:name="([^"]+)"/.exec(element)?.[1]);
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);

  assert.match(manifest, /android:supportsRtl="false"/);
  assert.match(manifest, /android:allowBackup="true"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert(existsSync(path.join(mainDirectory, 'res/xml/data_extraction_rules.xml')), 'the backup rules are missing');
}

assert.throws(() => runExpo(['config'], APP_DIRECTORY, ''), /EXPO_PUBLIC_API_URL must be/);

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'scribloop-prebuild-'));
try {
  for (const name of ['app.config.js', 'assets', 'config', 'package.json']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  const templatePath = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');
  runExpo(['prebuild', '--no-install', '--template', templatePath], projectDirectory);

  checkIosProject(path.join(projectDirectory, 'ios/Scribloop'));
  checkAndroidProject(path.join(projectDirectory, 'android/app/src/main'));
  console.log('Info.plist and AndroidManifest.xml declare exactly the expected permissions');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
