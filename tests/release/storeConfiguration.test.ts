import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_PATHS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];

let projectDirectory: string;

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

function listPermissions(manifest: string, isRemoved: boolean): string[] {
  return [...manifest.matchAll(/<uses-permission [^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name = '']) => name.replace('android.permission.', ''))
    .sort();
}

// Prebuild rewrites package.json, so it runs on a copy of the project.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'traywise-prebuild-'));
  for (const projectPath of PROJECT_PATHS) {
    cpSync(projectPath, path.join(projectDirectory, projectPath), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android manifest', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  it('turns backup off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('requests only the permissions for billing, the network check and haptics', () => {
    expect(listPermissions(readManifest(), false)).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('removes the other permissions that the template and libraries declare', () => {
    expect(listPermissions(readManifest(), true)).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns over-the-air updates off', () => {
    expect(readManifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });

  it('launches in singleTop mode, so that a payment sheet survives a return from a bank app', () => {
    expect(readManifest()).toContain('android:launchMode="singleTop"');
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Traywise/Info.plist');
  const readPrivacyManifest = () => readGeneratedFile('ios/Traywise/PrivacyInfo.xcprivacy');

  it('excludes stored records from backup', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('asks for no permission', () => {
    expect(readInfoPlist()).not.toContain('UsageDescription');
  });

  it('declares no collected data', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  it('declares no tracking', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('turns over-the-air updates off', () => {
    expect(readGeneratedFile('ios/Traywise/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });
});
