/** Letters that are not a plain one plus an accent, and what people type for them. */
const PLAIN: Record<string, string> = { ø: 'o', đ: 'd', ł: 'l', æ: 'ae', œ: 'oe', ß: 'ss' };

const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[øđłæœß]/g, letter => PLAIN[letter] ?? letter)
    .replace(/[\p{M}\p{P}ʻʼ]/gu, '');

/** Whether a text holds every word typed, whatever the case, accents and punctuation. */
export const matcherFor = (typed: string): ((text: string) => boolean) => {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return text => {
    const folded = words.length > 0 ? fold(text) : '';
    return words.every(word => folded.includes(word));
  };
};
