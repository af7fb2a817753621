import Plus from '@lucide/icons/icons/plus';
import { useMemo, useRef, useState } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';

import type { Ingredient } from '../../domain/catalog/ingredient';
import { listSuggestions } from '../../domain/pantry/list-suggestions';
import { splitEntries } from '../../domain/pantry/parse-pantry-text';
import { useCatalog } from '../../state/catalog/selectors';
import { addPantryText, type PantryInputState } from '../../state/pantry/add-pantry-text';
import { getIngredientLookup } from '../../state/pantry/get-ingredient-lookup';
import { useApp } from '../../state/use-app';
import { Announcement } from '../../ui/announcement';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';

export function PantryInput({ onSubmit }: { onSubmit(): void }) {
  const app = useApp();
  const { hasLargeText } = useWindowLayout();
  const lookup = getIngredientLookup(useCatalog());
  const inputRef = useRef<TextInput>(null);
  const [{ text, confirmation = '', error }, setInput] = useState<PantryInputState>({ text: '' });
  const typedName = splitEntries(text).at(-1) ?? '';
  const suggestions = useMemo(() => listSuggestions(typedName, lookup), [lookup, typedName]);

  function submitText(submittedText: string, selectedIngredients?: Ingredient[]) {
    setInput(addPantryText(app, submittedText, selectedIngredients));
    inputRef.current?.focus();
    onSubmit();
  }

  function acceptSuggestion(ingredient: Ingredient) {
    submitText(splitEntries(text).slice(0, -1).join(', '), [ingredient]);
  }

  // react-native-web ignores submitBehavior, so Enter would insert a line break.
  function submitOnEnter(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    submitText(text);
  }

  return (
    <Column gap="sm">
      <TextField
        ref={inputRef}
        label="Add an ingredient"
        hidesLabel
        placeholder={hasLargeText ? 'Type a food' : 'Type a food or paste a list'}
        value={text}
        error={error}
        // A single-line field would drop the line breaks of a pasted list.
        multiline
        numberOfLines={1}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(nextText) => setInput({ text: nextText })}
        onSubmitEditing={() => submitText(text)}
        onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
        trailing={
          <IconButton
            icon={Plus}
            label="Add to pantry"
            color="accent"
            onPress={() => submitText(text)}
          />
        }
      />
      <Announcement message={confirmation} />
      {confirmation !== '' && (
        <Text aria-hidden variant="caption" color="good">
          {confirmation}
        </Text>
      )}
      {suggestions.length > 0 && (
        <ScrollView
          key={text}
          horizontal
          role="group"
          aria-label="Suggestions"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(({ ingredient, label }) => (
            <Chip
              key={ingredient.id}
              icon={Plus}
              label={label}
              aria-label={`Add ${label}`}
              onPress={() => acceptSuggestion(ingredient)}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: SPACING.sm } });
