/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** Lower case, no accents, and single spaces in place of punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\b([ld])['’]/g, '$1 ')
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(/[ßøłđðþæœı]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** Tests whether each typed word begins some word of the given texts. */
export function matcher(typed: string): (...texts: string[]) => boolean {
  const starts = fold(typed)
    .split(' ')
    .map((word) => ` ${word}`);
  return (...texts) => {
    const words = ` ${fold(texts.join(' '))}`;
    return starts.every((start) => words.includes(start));
  };
}
