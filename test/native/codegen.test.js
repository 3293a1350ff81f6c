// Runs React Native's code generator as CocoaPods and Gradle do. It needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies, fromRoot, readText } from './project';

const libraries = dependencies
  .map((name) => ({ ...JSON.parse(readText(`node_modules/${name}/package.json`)), name }))
  .filter(({ codegenConfig }) => codegenConfig?.name);

let output;
beforeEach(() => {
  output = mkdtempSync(path.join(tmpdir(), 'codegen-'));
});
afterEach(() => rmSync(output, { recursive: true }));

const run = (script, ...args) =>
  execFileSync(process.execPath, [fromRoot('node_modules', script), ...args], { stdio: 'pipe' });

test('every native library but Viro has specs', () => {
  const withoutSpecs = dependencies
    .filter((name) => readdirSync(fromRoot('node_modules', name)).includes('android'))
    .filter((name) => !libraries.some((library) => library.name === name));
  expect(withoutSpecs).toEqual(['@reactvision/react-viro']);
});

test("iOS finds every library's specs through package.json", () => {
  run(
    'react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    fromRoot(),
    '-t',
    'ios',
    '-o',
    output,
  );
  expect(readdirSync(path.join(output, 'build/generated/ios/ReactCodegen'))).toEqual(
    expect.arrayContaining(libraries.map(({ codegenConfig }) => codegenConfig.name)),
  );
});

test.each(libraries)('Android generates the specs of $name', ({ name, codegenConfig }) => {
  const schema = path.join(output, 'schema.json');
  const specs = fromRoot('node_modules', name, codegenConfig.jsSrcsDir);
  run(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schema,
    specs,
  );
  expect(JSON.parse(readFileSync(schema, 'utf8')).modules).not.toEqual({});
  run(
    'react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schema}`,
    `--outputDir=${output}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android?.javaPackageName ?? 'com.facebook.fbreact.specs'}`,
  );
  expect(readdirSync(output, { recursive: true })).toContainEqual(expect.stringMatching(/\.java$/));
});
