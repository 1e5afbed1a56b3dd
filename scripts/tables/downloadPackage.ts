import {execFileSync} from 'node:child_process';
import {mkdtempSync} from 'node:fs';
import path from 'node:path';

/** Unpacks the npm package `packageSpec` under `parentDirectory` and returns its root. */
export function downloadPackage(
  packageSpec: string,
  parentDirectory: string,
): string {
  const directory = mkdtempSync(path.join(parentDirectory, 'package-'));
  const archiveName = execFileSync('npm', ['pack', packageSpec, '--silent'], {
    cwd: directory,
    encoding: 'utf8',
  }).trim();
  execFileSync('tar', ['-xzf', archiveName], {cwd: directory});
  return path.join(directory, 'package');
}
