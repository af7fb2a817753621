import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';

import { formatLine, type ListLine } from '../../domain/shopping/list-line';
import { getGroupTitle } from '../../domain/shopping/list-sections';
import type { ShoppingItem } from '../../domain/shopping/shopping-item';
import { useRecipesById } from '../../state/catalog/selectors';
import { useSettings } from '../../state/settings';
import { parseItemEdit, replaceItems } from '../../state/shopping/edit-list';
import { removeFromList } from '../../state/shopping/remove-from-list';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';

/** Edits the name of a manual item, or the amount that each recipe contributes to `line`. */
export function EditLineSheet({ line, onClose }: { line: ListLine; onClose(): void }) {
  const app = useApp();
  const recipesById = useRecipesById();
  const { units } = useSettings();
  // Only edited fields have an entry, so an untouched amount is not rounded by saving.
  const [textsByItemId, setTextsByItemId] = useState<Record<string, string>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const { name } = formatLine(line, units);

  function parseEdit(item: ShoppingItem) {
    const text = textsByItemId[item.id];
    return text === undefined ? null : parseItemEdit(app, item, text);
  }

  function saveEdits() {
    const results = line.items.map(parseEdit);
    if (results.some((result) => result?.status === 'invalid')) {
      setShowsErrors(true);
      return;
    }
    replaceItems(
      app,
      results.flatMap((result) => (result?.status === 'valid' ? result.value : [])),
    );
    onClose();
  }

  function removeLine() {
    removeFromList(app, line.items, name);
    onClose();
  }

  function renderField(item: ShoppingItem) {
    const isManual = item.recipeId === null;
    const savedText = isManual
      ? item.name
      : formatLine({ ...line, items: [item] }, units).amountText;
    const result = showsErrors ? parseEdit(item) : null;
    return (
      <TextField
        key={item.id}
        label={isManual ? 'Name' : `Amount for ${getGroupTitle(item.recipeId, recipesById)}`}
        value={textsByItemId[item.id] ?? savedText}
        error={result?.status === 'invalid' ? result.message : null}
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        onChangeText={(text) => setTextsByItemId({ ...textsByItemId, [item.id]: text })}
        onSubmitEditing={saveEdits}
      />
    );
  }

  return (
    <Sheet
      title={`Edit ${name}`}
      onClose={onClose}
      footer={
        <>
          <Button
            size="large"
            icon={Trash}
            label="Remove"
            onPress={removeLine}
            style={LAYOUT_STYLES.fill}
          />
          <Button
            variant="primary"
            size="large"
            label="Save"
            onPress={saveEdits}
            style={LAYOUT_STYLES.fill}
          />
        </>
      }
    >
      {line.items.map(renderField)}
    </Sheet>
  );
}
