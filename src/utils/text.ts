import deburr from 'lodash.deburr';

const CURLY_APOSTROPHES = /[‘’]/g;
const CURLY_QUOTES = /[“”„]/g;
const DASHES = /[\u2010-\u2015]/g;

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

// Follows the server's normalization, so that a cached list and a server search agree.
function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .replace(CURLY_APOSTROPHES, "'")
    .replace(CURLY_QUOTES, '"')
    .replace(DASHES, '-')
    .toLowerCase();
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearchText(text: string, searchText: string): boolean {
  if (searchText === '') {
    return true;
  }
  const normalizedText = normalizeSearchText(text);
  return splitWords(normalizeSearchText(searchText)).every((word) => normalizedText.includes(word));
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = splitWords(name.normalize('NFC'));
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

/** Joins the parts of a caption, skipping the absent ones. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
