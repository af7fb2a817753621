import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';

import { addManualItem } from '../../state/shopping/edit-list';
import { useApp } from '../../state/use-app';
import { Announcement } from '../../ui/announcement';
import { IconButton } from '../../ui/button';
import { TextField } from '../../ui/text-field';

type InputState = { text: string; confirmation?: string; error?: string };

export function ManualItemInput() {
  const app = useApp();
  const [{ text, confirmation, error }, setInput] = useState<InputState>({ text: '' });

  function submitText() {
    const result = addManualItem(app, text);
    if (result.status === 'invalid') setInput({ text, error: result.message });
    else setInput({ text: '', confirmation: `Added ${result.value}` });
  }

  return (
    <>
      <TextField
        label="Add an item"
        hidesLabel
        // The new line may be off screen, and the keyboard may cover a toast.
        placeholder={confirmation ?? 'Add an item'}
        value={text}
        error={error}
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        submitBehavior="submit"
        // react-native-web ignores submitBehavior.
        blurOnSubmit={false}
        onChangeText={(nextText) => setInput({ text: nextText })}
        onSubmitEditing={submitText}
        onBlur={() => setInput({ text, error })}
        trailing={<IconButton icon={Plus} label="Add item" color="accent" onPress={submitText} />}
      />
      <Announcement message={confirmation ?? ''} />
    </>
  );
}
