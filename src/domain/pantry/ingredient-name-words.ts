/** Spelling variants and irregular plurals. */
const CANONICAL_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    canned: ['can', 'cans', 'tin', 'tins', 'tinned'],
    chili: ['chile', 'chiles', 'chilies', 'chilli', 'chillies', 'chillis'],
    half: ['halves'],
    leaf: ['leaves'],
    loaf: ['loaves'],
    yogurt: ['yoghurt', 'yoghurts'],
  }).flatMap(([word, variants]) => variants.map((variant) => [variant, word] as const)),
);

/** Phrases that act as one word, so that the "fat" of "low fat" differs from that of "duck fat". */
const PHRASES = [
  '(?:low|reduced|full|non) fat',
  '(?:low|reduced) (?:sodium|salt)',
  '(?:good|best|high) quality',
  '(?:skin|shell) on',
  'bone in',
  'day old',
  'fat free',
  'free range',
  'grass fed',
  'half (?:and )?half',
  'in (?:brine|oil|water)',
  'part skim',
  'room temperature',
  'store bought',
  'to taste',
];
const PHRASE_PATTERN = new RegExp(`\\b(?:${PHRASES.join('|')})\\b`, 'g');

const MEASURES =
  'g|kg|ml|l|oz|lb|tsp|tbsp|gram|liter|litre|ounce|pound|teaspoon|tablespoon|cup|pint|quart|gallon';
const PORTIONS =
  'pinch|dash|handful|bunch|knob|dozen|bag|bottle|box|carton|jar|pack|package|packet';
const AMOUNT_WORD_PATTERN = new RegExp(`^(?:\\d+|an?|x|\\d*(?:${MEASURES}|${PORTIONS})(?:e?s)?)$`);

/** Removes quantities and units from `normalizedText`: "2 cups flour" becomes "flour". */
export function removeAmounts(normalizedText: string): string {
  return normalizedText
    .split(' ')
    .filter((word) => !AMOUNT_WORD_PATTERN.test(word))
    .join(' ');
}

/** Splits `normalizedText` into comparison keys that ignore plurals and spelling variants. */
export function tokenizeName(normalizedText: string): string[] {
  if (!normalizedText.includes(' ')) return [getComparisonKey(normalizedText)];
  return normalizedText.replace(PHRASE_PATTERN, hyphenatePhrase).split(' ').map(getComparisonKey);
}

function hyphenatePhrase(phrase: string): string {
  return phrase.replace(/ /g, '-');
}

function getComparisonKey(word: string): string {
  return CANONICAL_WORDS.get(word) ?? stemWord(word);
}

/** The result is never displayed: "cookie" and "cookies" both become "cooky". */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  if (word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  if (!word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:o|ch|sh|x)es$/.test(word) ? -2 : -1);
}
