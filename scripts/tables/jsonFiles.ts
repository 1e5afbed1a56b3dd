import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');

export function readJsonFile<T>(...pathSegments: string[]): T {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Writes `json` to `assetPath`, which is relative to src/assets. */
export function writeJsonAsset(assetPath: string, json: string): void {
  const outputPath = path.join(ASSET_DIRECTORY, assetPath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, `${json}\n`);
  console.log(`Wrote src/assets/${assetPath}`);
}

/** Writes `entries` as a JSON object, sorted by key, one entry a line. */
export function writeJsonTable(
  assetPath: string,
  entries: [string, unknown][],
): void {
  const lines = entries
    .map(([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`)
    .sort();
  writeJsonAsset(assetPath, `{\n${lines.join(',\n')}\n}`);
}
