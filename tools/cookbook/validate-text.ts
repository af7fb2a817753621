// The app scales only marked amounts and converts only "400 °F", "½-inch" and "2 inches".
// These rules reject any other notation, which would go stale when servings or units change.
import { TEMPERATURE_PATTERN } from './temperatures';

type TextRule = { pattern: RegExp; cause: string };

const NUMBER = String.raw`[\d⅛¼⅓½⅔¾]+`;
const NUMBER_WORD = String.raw`\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve)`;
const UNIT = String.raw`(?:tsp|tbsp|teaspoon|tablespoon|cup|oz|ounce|lb|pound|gram|g|kg|ml)s?\b`;
const AMOUNT = `(?:${NUMBER}|${NUMBER_WORD})[ -]?${UNIT}`;

const LENGTH_PATTERN = new RegExp(String.raw`${NUMBER}[ -]inch(?:es)?\b`, 'g');
const PER_ITEM_AMOUNT_PATTERN = new RegExp(`${AMOUNT} each`, 'g');

const NOTATION_RULES: TextRule[] = [
  {
    pattern: /\d+(?! °F)\s*(?:[°º˚]\s?[FC]?|[FC]\b|degrees)/,
    cause: 'write temperatures as "400 °F"',
  },
  {
    pattern: new RegExp(String.raw`\d+\s?[cm]m\b|(?<!${NUMBER}[ -])\binch(?:es)?\b`),
    cause: 'write lengths as "½-inch" or "2 inches"',
  },
  {
    pattern: new RegExp(`${NUMBER}-?(?: ?[-–x×] ?| to | or | by |by-)${NUMBER}[ -](?:inch|°F)`),
    cause: 'give each number its own unit, as in "4 inches by 6 inches"',
  },
  { pattern: /\d+[/.]\d+/, cause: 'write fractions in text as ⅛, ¼, ⅓, ½, ⅔ or ¾' },
];

const UNMARKED_AMOUNT_RULE: TextRule = {
  pattern: new RegExp(String.raw`${AMOUNT}|\ban? (?:teaspoon|tablespoon|ounce|pound|cup of)\b`, 'i'),
  cause: 'unmarked amount; it would not scale with the servings',
};

const STEP_RULES: TextRule[] = [
  {
    pattern: new RegExp(String.raw`${NUMBER} ?\w*|${NUMBER_WORD} (?:second|minute|hour)s?`),
    cause: 'unmarked number; use a timer, @-balls{12} to scale it or @-each{=1%tbsp} to fix it',
  },
  { pattern: /[@#~{}]\S*/, cause: 'incomplete Cooklang markup' },
];

function applyRules(text: string, rules: TextRule[]): string[] {
  return rules.flatMap(({ pattern, cause }) => {
    const match = pattern.exec(text);
    return match ? [`"${match[0].trim()}": ${cause}`] : [];
  });
}

export function findNotationErrors(text: string): string[] {
  return applyRules(text, NOTATION_RULES);
}

/** Checks a description, tip or storage advice. */
export function findProseErrors(text: string): string[] {
  return applyRules(text, [...NOTATION_RULES, UNMARKED_AMOUNT_RULE]);
}

/** An ingredient note may give the size of one item, as in "6 oz each". */
export function findNoteErrors(note: string): string[] {
  return findProseErrors(note.replace(PER_ITEM_AMOUNT_PATTERN, ''));
}

/** Checks the text between a step's components. */
export function findStepTextErrors(text: string): string[] {
  const remainingText = text.replace(TEMPERATURE_PATTERN, '').replace(LENGTH_PATTERN, '');
  return [...findProseErrors(text), ...applyRules(remainingText, STEP_RULES)];
}
