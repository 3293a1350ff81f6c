import { readdirSync, readFileSync } from 'node:fs';
import { inProject } from '../project.mjs';
import { NATIVE } from './native.mjs';

const REACT_NATIVE = 'node_modules/react-native';

/**
 * A package that carries each licence, and the part of its file that names no holder.
 *
 * @type {Record<string, [folder: string, terms: RegExp]>}
 */
const TERMS = {
  MIT: [REACT_NATIVE, /Permission is hereby granted.*/s],
  'Apache-2.0': ['node_modules/react-native-notify-kit', /Apache License.*?END OF TERMS.*?\n/s],
  'BSD-3-Clause': ['node_modules/hyphenate-style-name', /Redistribution and use.*/s],
};

/** @param {string} folder */
const licenceFilesIn = (folder) =>
  readdirSync(inProject(folder))
    .filter((name) => /^(licen[cs]e|notice|copying)/i.test(name))
    .sort()
    .map((name) => readFileSync(inProject(folder, name), 'utf8'))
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

/** @param {string} licence */
function termsOf(licence) {
  const [folder, part] = TERMS[licence];
  const terms = licenceFilesIn(folder).match(part)?.[0];
  if (!terms) throw new Error(`${folder} no longer carries the ${licence} terms.`);
  return terms;
}

/**
 * For the few packages that are published without their licence file.
 *
 * @param {{ name: string, license: string, author?: string }} about
 */
function missingText({ name, license, author }) {
  // Their source files carry Meta's copyright line and name the MIT licence.
  if (name.startsWith('@react-native/') || name === 'metro-runtime')
    return licenceFilesIn(REACT_NATIVE);
  if (license !== 'MIT' || typeof author !== 'string') {
    throw new Error(`${name} has no licence file.`);
  }
  return `MIT License\n\nBy ${author.replace(/ [<(].*/, '')}\n\n${termsOf('MIT')}`;
}

/** @param {string} folder */
export function noticeOf(folder) {
  const about = JSON.parse(readFileSync(inProject(folder, 'package.json'), 'utf8'));
  if (typeof about.license !== 'string') throw new Error(`${about.name} names no licence.`);
  return {
    name: /** @type {string} */ (about.name),
    licence: /** @type {string} */ (about.license),
    text: unwrap(licenceFilesIn(folder) || missingText(about)),
  };
}

export const nativeNotices = () =>
  Object.entries(NATIVE).flatMap(([licence, notices]) =>
    Object.entries(notices).map(([name, notice]) => ({
      name,
      licence,
      text: licence in TERMS ? `${notice}\n\n${unwrap(termsOf(licence))}` : notice,
    })),
  );
