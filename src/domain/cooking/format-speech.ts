const SPOKEN_UNITS: Record<string, string> = {
  tsp: 'teaspoon',
  tbsp: 'tablespoon',
  oz: 'ounce',
  lb: 'pound',
  g: 'gram',
  kg: 'kilogram',
  ml: 'milliliter',
  l: 'liter',
  mm: 'millimeter',
  cm: 'centimeter',
  sec: 'second',
  min: 'minute',
  hr: 'hour',
};
const QUANTITY_REGEX = new RegExp(
  `([\\d.]*\\p{N}) (${Object.keys(SPOKEN_UNITS).join('|')})\\b`,
  'gu',
);
const TEMPERATURE_PAIR_REGEX = /(\d+)\s°[FC](?: · \d+\s°[FC]| \(\d+\s°[FC]\))/g;

/** Expands the abbreviations that speech engines spell out, and speaks one temperature scale. */
export function formatForSpeech(text: string): string {
  return text
    .replace(TEMPERATURE_PAIR_REGEX, '$1 degrees')
    .replace(QUANTITY_REGEX, (_match, quantity: string, unit: string) => {
      const isSingular = quantity === '1' || !/\d/.test(quantity);
      return `${quantity} ${SPOKEN_UNITS[unit]}${isSingular ? '' : 's'}`;
    });
}
