import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const projectDirectory = path.join(__dirname, '../..');

export function readProjectBytes(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath));
}

export function readProjectFile(relativePath: string) {
  return readProjectBytes(relativePath).toString('utf8');
}

/** Returns the XML without comments or whitespace between tags. */
export function readCompactXml(relativePath: string) {
  return readProjectFile(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
}

export function listFontFileNames() {
  return readdirSync(path.join(projectDirectory, 'src/assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .sort();
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
