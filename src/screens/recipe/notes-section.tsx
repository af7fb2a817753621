import { useState } from 'react';

import { localizeText } from '../../domain/amounts/localize-text';
import type { Recipe } from '../../domain/catalog/recipe';
import { MAX_NOTE_LENGTH } from '../../domain/cooking/recipe-preferences';
import {
  updateRecipePreferences,
  useRecipePreferences,
} from '../../state/cooking/recipe-preferences';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { Card, Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

function AdviceCard({ title, text }: { title: string; text: string | null }) {
  const settings = useSettings();
  if (!text) return null;
  return (
    <Card gap="xs">
      <Heading variant="bodyStrong">{title}</Heading>
      <Text color="muted">{localizeText(text, settings)}</Text>
    </Card>
  );
}

function NoteField({ recipeId }: { recipeId: string }) {
  const app = useApp();
  const { note } = useRecipePreferences(recipeId);
  const [overlongDraft, setOverlongDraft] = useState<string | null>(null);

  function saveNote(text: string) {
    const isOverlong = text.length > MAX_NOTE_LENGTH;
    setOverlongDraft(isOverlong ? text : null);
    if (!isOverlong) updateRecipePreferences(app, recipeId, { note: text });
  }

  return (
    <TextField
      multiline
      label="My note"
      placeholder="What would you change next time?"
      value={overlongDraft ?? note}
      onChangeText={saveNote}
      error={
        overlongDraft &&
        `Not saved yet. A note holds ${MAX_NOTE_LENGTH} characters, and this has ${overlongDraft.length}.`
      }
    />
  );
}

export function NotesSection({ recipe }: { recipe: Recipe }) {
  return (
    <Column gap="md">
      <AdviceCard title="Tip" text={recipe.tip} />
      <AdviceCard title="Store and reheat" text={recipe.storageAdvice} />
      <NoteField recipeId={recipe.id} />
    </Column>
  );
}
