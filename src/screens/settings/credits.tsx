import { Text } from '../../ui/text';

const PARAGRAPHS = [
  'The recipes are model-written and checked against published times and safe temperatures. They are not kitchen-tested, so use a thermometer. The pictures are illustrations.',
  'Nutrition is computed from: Anses. 2025. Ciqual French food composition table (doi.org/10.5281/zenodo.17550133), and the USDA National Nutrient Database for Standard Reference, Release 28. Optional ingredients are not counted.',
  'Safe temperatures are from USDA FSIS and FoodSafety.gov. Each cook chart row names its source or is marked as an estimate.',
  'The typefaces are Bricolage Grotesque and Figtree (SIL Open Font License). The icons are by Lucide (ISC License).',
];

export function Credits() {
  return PARAGRAPHS.map((paragraph) => (
    <Text key={paragraph} variant="caption" color="muted">
      {paragraph}
    </Text>
  ));
}
