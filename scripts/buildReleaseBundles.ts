import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTE_COUNT = 4_500_000;

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.join(__dirname, '..');
const reactNativeDirectory = path.dirname(
  require.resolve('react-native/package.json'),
);

function resolveHermescPath(): string {
  const relativePath = HERMESC_PATH_BY_HOST[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  const packageJsonPath = require.resolve('hermes-compiler/package.json', {
    paths: [reactNativeDirectory],
  });
  return path.join(path.dirname(packageJsonPath), 'hermesc', relativePath);
}

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {cwd: projectDirectory, stdio: 'inherit'});
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildReleaseBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    path.join(reactNativeDirectory, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(resolveHermescPath(), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const bundleByteCount = statSync(bundlePath).size;
  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: JavaScript ${formatMegabytes(bundleByteCount)}, Hermes bytecode ${formatMegabytes(bytecodeByteCount)}`,
  );
  if (bundleByteCount > MAX_BUNDLE_BYTE_COUNT) {
    console.error(
      `The ${platform} JavaScript bundle exceeds the limit of ${formatMegabytes(MAX_BUNDLE_BYTE_COUNT)}.`,
    );
    process.exitCode = 1;
  }
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
