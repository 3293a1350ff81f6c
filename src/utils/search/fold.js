const ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** The long-vowel mark counts as a symbol, since fans also type it as - or ～, or leave it out. */
const SYMBOLS = /[^\p{L}\p{N}]|ー/gu;
const INVISIBLE = /[\s\u00ad\u200b-\u200f\u2060]|\ufe0e|\ufe0f/g;

/** @type {Record<string, string>} Letters that Unicode doesn't take apart. */
const PLAIN_LETTERS = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** @param {string} text */
const evenOut = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(/[æœßøłđıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

/**
 * The runs of letters and digits in a text: lower case, one width, hiragana and no accents.
 *
 * @param {string} text
 */
export const foldedWords = (text) => evenOut(text).split(SYMBOLS).filter(Boolean);

/** @param {string} text */
export const fold = (text) => foldedWords(text).join('');

/**
 * What `fold` leaves out, spaces aside.
 *
 * @param {string} text
 */
export const symbolsOf = (text) =>
  (evenOut(text).match(SYMBOLS) ?? []).join('').replace(INVISIBLE, '');
