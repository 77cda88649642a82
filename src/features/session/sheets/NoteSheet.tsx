import { useState, type ComponentProps, type ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { MAX_NOTE_LENGTH } from '@/domain/log/setValues';
import type { Services } from '@/services/services';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { BottomSheet } from '@/ui/layout/BottomSheet';

interface NoteSheetProps {
  title: string;
  placeholder: string;
  storedNote: string;
  save(services: Services, note: string): Promise<void>;
  onClose(): void;
}

/** Returns the props of a BottomSheet that saves the note however it is closed. */
export function useNoteSheet({
  title,
  placeholder,
  storedNote,
  save,
  onClose,
}: NoteSheetProps): ComponentProps<typeof BottomSheet> {
  const [text, setText] = useState(storedNote);
  const saveAction = useAction(async (services) => {
    if (text.trim() !== storedNote) await save(services, text.trim());
    onClose();
  }, 'The note could not be saved. Try again.');
  return {
    title,
    onClose: saveAction.run,
    children: (
      <TextField
        autoFocus
        multiline
        label="Note"
        placeholder={placeholder}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
    ),
    actions: <Button label="Save note" onPress={saveAction.run} />,
  };
}

export function NoteSheet(props: NoteSheetProps): ReactNode {
  return <BottomSheet {...useNoteSheet(props)} />;
}
