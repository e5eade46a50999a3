import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/images'];
const ONNX_RUNTIME_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/onnxruntime-react-native');

let projectDirectory;

function runCommand(name, args, workingDirectory) {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPermissions(manifestPath) {
  const elements = readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map((element) => ({
    name: element.match(/android:name="([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

function readAppPermissions(buildType) {
  return readPermissions(
    path.join(projectDirectory, `android/app/src/${buildType}/AndroidManifest.xml`),
  );
}

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args, REPOSITORY_ROOT));
}

function listLibraryManifestPaths() {
  const communityDirectories = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map((dependency) => dependency.platforms.android.sourceDir);
  const expoDirectories = runAutolinking('resolve', 'android').modules.flatMap((expoModule) =>
    expoModule.projects.map((project) => project.sourceDir),
  );
  return [...communityDirectories, ...expoDirectories]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runCommand('expo', ['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  it('requests no permission in a release build', () => {
    expect(readAppPermissions('main').filter(({ isRemoved }) => !isRemoved)).toEqual([]);
  });

  it('removes every permission that a linked library requests', () => {
    const removedNames = readAppPermissions('main').map(({ name }) => name);
    const libraryNames = listLibraryManifestPaths()
      .flatMap(readPermissions)
      .map(({ name }) => name);

    expect(libraryNames).toContain('android.permission.INTERNET');
    expect(removedNames).toEqual(expect.arrayContaining(libraryNames));
  });

  it('lets a debug build reach Metro', () => {
    expect(readAppPermissions('debug')).toContainEqual({
      name: 'android.permission.INTERNET',
      isRemoved: false,
    });
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('declares %s', (attribute) => {
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(attribute);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', (section) => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const sectionXml = rules.match(new RegExp(`<${section}>.*</${section}>`, 's'))[0];

    expect(sectionXml).toContain('<exclude domain="file" path="."/>');
  });

  it('draws edge to edge', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
  });
});

describe('the iOS project', () => {
  const INFO_PLIST_PATH = 'ios/OfflineCalculator/Info.plist';

  it('declares no usage description', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  it('declares no entitlement', () => {
    expect(readProjectFile('ios/OfflineCalculator/OfflineCalculator.entitlements')).not.toContain(
      '<key>',
    );
  });

  it('rotates to landscape', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

describe('ONNX Runtime', () => {
  const { version } = JSON.parse(
    readFileSync(path.join(ONNX_RUNTIME_DIRECTORY, 'package.json'), 'utf8'),
  );

  it.each(['android', 'ios'])('is linked on %s', (platform) => {
    const { dependencies } = runAutolinking('react-native-config', platform);

    expect(dependencies['onnxruntime-react-native'].platforms[platform]).toBeTruthy();
  });

  it.each([
    ['android/build.gradle', `onnxruntime-android:${version}@aar`],
    ['onnxruntime-react-native.podspec', `"onnxruntime-c", "${version}"`],
  ])('pins the native library in %s', (fileName, pinnedDependency) => {
    expect(readFileSync(path.join(ONNX_RUNTIME_DIRECTORY, fileName), 'utf8')).toContain(
      pinnedDependency,
    );
  });
});
