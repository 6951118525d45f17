const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    pt: 'point',
    hts: 'heights',
    spgs: 'springs',
    bch: 'beach',
    jct: 'junction',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    fla: 'florida',
    va: 'virginia',
  }),
);

/** Text as words without case, accents or punctuation: "Coeur d’Alene, I.D." is coeur, dalene, id. */
export function wordsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2');
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function spelledOut(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** The same for every way to write a name: "St. Paul" and "Saint Paul", "De Kalb" and "DeKalb". */
export function nameKey(words: readonly string[]): string {
  return words.map(spelledOut).join('');
}

/** The same for a name and its usual misspellings, which are in its vowels and doubled letters. */
export function soundKey(words: readonly string[]): string {
  return nameKey(words)
    .replace(/c(?!h)|z/g, 's')
    .replace(/(.)\1+/g, '$1')
    .replace(/(?!^)[aeiouyh]/g, '');
}

/** Whether `typed` is `word`, its start or its abbreviation. */
export function standsFor(typed: string, word = ''): boolean {
  return word.startsWith(typed) || word === spelledOut(typed);
}
