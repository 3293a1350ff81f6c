import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shipped.mjs';

const REACT_NATIVE = 'node_modules/react-native';

/** @param {string} folder */
const licenceFilesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .filter((name) => /^(licen[cs]e|notice|copying)/i.test(name))
    .sort()
    .map((name) => readFileSync(path.join(ROOT, folder, name), 'utf8'))
    .join('\n\n');

/**
 * Licence files are wrapped for a terminal, which is ragged on a phone.
 *
 * @param {string} text
 */
const unwrap = (text) =>
  text
    .replace(/[ \t\r]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/(?<=[^\n]{50})\n(?![\n*-]|\(?\w[.)] |Copyright \()/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/**
 * For the few packages that are published without their licence file.
 *
 * @param {{ name: string, license: string, author?: string }} about
 */
function missingText({ name, license, author }) {
  const metaText = licenceFilesIn(REACT_NATIVE);
  // Their source files carry Meta's copyright line and name the MIT licence.
  if (name.startsWith('@react-native/') || name === 'metro-runtime') return metaText;
  if (license !== 'MIT' || typeof author !== 'string') {
    throw new Error(`${name} has no licence file.`);
  }
  const terms = metaText.slice(metaText.indexOf('Permission is hereby granted'));
  return `MIT License\n\nBy ${author.replace(/ [<(].*/, '')}\n\n${terms}`;
}

/** @param {string} folder */
export function noticeOf(folder) {
  const about = JSON.parse(readFileSync(path.join(ROOT, folder, 'package.json'), 'utf8'));
  if (typeof about.license !== 'string') throw new Error(`${about.name} names no licence.`);
  return {
    name: /** @type {string} */ (about.name),
    licence: /** @type {string} */ (about.license),
    text: unwrap(licenceFilesIn(folder) || missingText(about)),
  };
}
