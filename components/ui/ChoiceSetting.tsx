import { useState, type ReactNode } from 'react';

import { Choices, type ChoicesProps } from './Choices';
import { Overlay } from './Overlay';
import { Setting } from './Setting';
import type { Tone } from './theme';

/** A setting that opens a page of its choices. */
export function ChoiceSetting<Value extends string | number>({
  tone,
  onChange,
  ...group
}: ChoicesProps<Value> & { tone?: Tone }): ReactNode {
  const [open, setOpen] = useState(false);
  const current = group.choices.find(({ value }) => value === group.value);

  function choose(value: Value): void {
    setOpen(false);
    onChange(value);
  }

  return (
    <>
      <Setting
        caption={group.caption}
        value={current?.label ?? 'Choose'}
        tone={tone}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Overlay title={group.caption} onClose={() => setOpen(false)}>
          <Choices {...group} onChange={choose} />
        </Overlay>
      )}
    </>
  );
}
