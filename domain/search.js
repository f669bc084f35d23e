// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Drops case, accents and punctuation, so that "st annes" finds "St Anne’s". */
export function foldForSearch(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[łøđıßæœς]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[\s.,\-–]+/g, ' ')
    .trim();
}

export const searchWords = search =>
  foldForSearch(search).split(' ').filter(Boolean);

/** True when every word of the search is somewhere in the texts. */
export function matchesSearch(search, ...texts) {
  const haystack = foldForSearch(texts.join(' '));

  return searchWords(search).every(word => haystack.includes(word));
}
