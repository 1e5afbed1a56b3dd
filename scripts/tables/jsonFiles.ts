import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');

export function readJsonFile<T>(...pathSegments: string[]): T {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Writes `entries` as a JSON object under src/assets, sorted by key, one entry a line. */
export function writeJsonTable(
  assetPath: string,
  entries: [string, unknown][],
): void {
  const lines = entries
    .map(([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`)
    .sort();
  const outputPath = path.join(ASSET_DIRECTORY, assetPath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, `{\n${lines.join(',\n')}\n}\n`);
  console.log(`Wrote ${lines.length} entries to src/assets/${assetPath}`);
}
