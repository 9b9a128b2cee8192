import type { Random } from './random';

const COMMON_WORDS =
  'the and of to a in that was she he it with for her his had not but light house night river garden winter silence letter morning road heart window memory stone water city'.split(
    ' ',
  );
const SYLLABLES =
  'al an ar bel cor da del en fal gar hel in ka lor ma mé nor ol pa quil ri sø ta ul ven wyn ya zel'.split(
    ' ',
  );
const HAN_CHARACTERS = Array.from(
  '森山川海空月星花雪風夜朝春夏秋冬人心道家夢光影雨雲鳥時間世界物語本読書言葉',
);
const RARE_WORD_PROBABILITY = 0.4;
const HAN_TEXT_PROBABILITY = 0.05;

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function generateRareWord(random: Random): string {
  return Array.from({ length: random.getInteger(2, 3) }, () => random.pickItem(SYLLABLES)).join('');
}

function generateWord(random: Random): string {
  if (random.getBoolean(RARE_WORD_PROBABILITY)) return generateRareWord(random);
  // Picking from a random prefix makes the first words the most frequent.
  return random.pickItem(COMMON_WORDS.slice(0, random.getInteger(1, COMMON_WORDS.length)));
}

/** Returns `wordCount` words with a skewed frequency, or, for one text in twenty, Han characters. */
export function generateText(random: Random, wordCount: number): string {
  if (random.getBoolean(HAN_TEXT_PROBABILITY)) {
    return Array.from({ length: wordCount * 2 }, () => random.pickItem(HAN_CHARACTERS)).join('');
  }
  return capitalizeWord(Array.from({ length: wordCount }, () => generateWord(random)).join(' '));
}

export function generateAuthorName(random: Random): string {
  return [generateRareWord(random), generateRareWord(random)].map(capitalizeWord).join(' ');
}

export function generateIsbn(random: Random): string {
  const digits = `9780${String(random.getInteger(0, 99_999_999)).padStart(8, '0')}`;
  const weightedSum = Array.from(digits, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}
