import type { Ingredient } from '../catalog/ingredient';
import { normalizeText } from '../text/normalize-text';

/** Names the synonym that `typedText` matched, as in "zucchini (courgette)". */
export function formatSuggestion(
  { name, plural, synonyms }: Ingredient,
  typedText: string,
): string {
  const normalizedText = normalizeText(typedText);
  const matchedName = [name, plural, ...synonyms].find((candidate) =>
    normalizeText(candidate).includes(normalizedText),
  );
  return matchedName && synonyms.includes(matchedName) ? `${plural} (${matchedName})` : plural;
}
