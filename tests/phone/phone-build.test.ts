import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../scripts/build/expo';
import { APP, ROOT } from '../../scripts/build/paths';
import { filesIn } from '../../scripts/build/when-stale';

const SLOW = 600_000;
// Inside the checkout, so that the copy of the app finds its packages. Prebuild rewrites package.json.
mkdirSync(join(ROOT, 'scratch'), { recursive: true });
const folder = mkdtempSync(join(ROOT, 'scratch', 'phone-'));
afterAll(() => rmSync(folder, { recursive: true }));

const read = (pattern: RegExp) => readFileSync(filesIn(folder).find((file) => pattern.test(file))!, 'utf8');
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

test(
  'the iOS and Android bundles export for Hermes',
  async () => {
    // Hermes ships no compiler for Linux on Arm.
    const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
    const output = join(folder, 'export');
    await runExpo([
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--output-dir',
      output,
      ...(compiles ? [] : ['--no-bytecode']),
    ]);
    for (const platform of ['ios', 'android']) {
      const bundles = readdirSync(join(output, '_expo/static/js', platform));
      expect(bundles).toEqual([expect.stringMatching(compiles ? /\.hbc$/ : /\.js$/)]);
    }
  },
  SLOW,
);

describe('the native projects', () => {
  beforeAll(async () => {
    for (const name of ['package.json', 'app.config.ts', 'assets'])
      cpSync(join(APP, name), join(folder, name), { recursive: true });
    await runExpo(['prebuild', '--no-install'], folder);
  }, SLOW);

  test('Android asks only for the network and the camera', () => {
    const { dependencies } = JSON.parse(readFileSync(join(APP, 'package.json'), 'utf8'));
    // Gradle merges each library's manifest into the app's, less what the app removes.
    const libraries = Object.keys(dependencies).flatMap((name) => {
      try {
        return readFileSync(join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'), 'utf8');
      } catch {
        return [];
      }
    });
    const manifest = read(/main.AndroidManifest\.xml$/);
    const asked = all([manifest, ...libraries].join(), /<uses-permission[^>]*permission\.(\w+)"/g);
    const removed = all(manifest, /permission\.(\w+)"[^>]*tools:node="remove"/g);

    expect([...new Set(asked)].filter((name) => !removed.includes(name))).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:scheme="grade-management"');
  });

  test('iOS explains the camera and photos in both languages, and asks for nothing else', () => {
    const USAGE = /(NS\w+UsageDescription)/g;
    const wanted = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
    expect(all(read(/Info\.plist$/), USAGE)).toEqual(wanted);
    for (const [language, words] of [
      ['ja', '成績表'],
      ['en', 'report card'],
    ]) {
      const texts = read(new RegExp(`${language}\\.lproj.InfoPlist\\.strings$`));
      expect(all(texts, USAGE)).toEqual(wanted);
      expect(texts).toContain(words);
    }
  });

  test('both carry the identifier, icon and splash', () => {
    expect(read(/app.build\.gradle$/)).toContain("applicationId 'app.grademanagement'");
    expect(read(/project\.pbxproj$/)).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.grademanagement/);
    const files = filesIn(folder).join('\n');
    for (const image of [/ic_launcher_foreground/, /splashscreen_logo/, /App-Icon-1024/, /SplashScreenLogo/])
      expect(files).toMatch(image);
  });
});
