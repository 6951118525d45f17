import { useCallback, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Confirm } from '@/components/ui/Confirm';
import { LineField } from '@/components/ui/LineField';
import { WordButton } from '@/components/ui/WordButton';
import { placeNameSchema } from '@/core/places';

interface NameForm {
  field: ReactNode;
  saveButton: ReactNode;
  focus(): void;
  /** Asks first, if that would lose a typed name. */
  leave(): void;
}

/** The parts of a page that names a place. */
export function useNameForm(
  initial: string,
  onSave: (name: string) => void,
  onLeave: () => void,
): NameForm {
  const input = useRef<TextInput>(null);
  const focus = useCallback(() => input.current?.focus(), []);
  const [text, setText] = useState(initial);
  const [asking, setAsking] = useState(false);
  const { data: name, error } = placeNameSchema.safeParse(text);

  function save(): void {
    if (name) onSave(name);
  }

  return {
    field: (
      <>
        <LineField
          label="Name"
          ref={input}
          selectTextOnFocus
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
          value={text}
          fault={error?.issues[0]?.message}
          onChangeText={setText}
          onSubmitEditing={save}
        />
        {asking && (
          <Confirm
            title="Discard"
            question="Leave without saving the name you typed?"
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={onLeave}
            onCancel={() => setAsking(false)}
          />
        )}
      </>
    ),
    saveButton: <WordButton label="Save" disabled={!name} onPress={save} />,
    focus,
    leave: () => ([initial, ''].includes(text.trim()) ? onLeave() : setAsking(true)),
  };
}
