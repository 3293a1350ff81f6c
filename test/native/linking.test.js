import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies, fromRoot, readText } from './project';

const VIRO = '@reactvision/react-viro';
const GRADLE = 'android/app/build.gradle';
const XCODE = 'ios/IdolFanCompanion.xcodeproj/project.pbxproj';

const found = (file, pattern) => [...readText(file).matchAll(pattern)].map(([, match]) => match);

test('every native dependency but Viro is autolinked on both phones', () => {
  const cli = fromRoot('node_modules/react-native/cli.js');
  const config = JSON.parse(execFileSync(process.execPath, [cli, 'config'], { cwd: fromRoot() }));
  const autolinked = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  const native = dependencies.filter((name) =>
    existsSync(fromRoot('node_modules', name, 'android')),
  );
  expect([...autolinked, VIRO].sort()).toEqual(native.sort());
});

test("Viro's Gradle projects and pods are linked by hand", () => {
  const projects = readdirSync(fromRoot('node_modules', VIRO, 'android')).sort();
  expect(found('android/settings.gradle', /'([a-z]+_[a-z]+)'/g)).toEqual(projects);
  expect(found(GRADLE, /project\(":(\w+)"\)/g)).toEqual(projects);

  const pods = [...readText('ios/Podfile').matchAll(/pod '(\w+)', :path => '(.+)'/g)];
  const present = pods.filter(([, pod, folder]) =>
    existsSync(fromRoot('ios', folder, `${pod}.podspec`)),
  );
  expect(present.map(([, pod]) => pod)).toEqual(['ViroReact', 'ViroKit']);
});

test('both projects start the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));
  const activity = 'android/app/src/main/java/com/idolfancompanion/MainActivity.kt';
  expect(found(activity, /getMainComponentName.*"(\w+)"/g)).toEqual([name]);
  expect(found('ios/IdolFanCompanion/SceneDelegate.swift', /withModuleName: "(\w+)"/g)).toEqual([
    name,
  ]);
});

test("both projects have package.json's version", () => {
  const { version } = JSON.parse(readText('package.json'));
  expect(found(GRADLE, /versionName "(.+)"/g)).toEqual([version]);
  expect(found(XCODE, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});
