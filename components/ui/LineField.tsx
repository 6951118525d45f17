import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from './theme';
import { SPACE, TYPE } from './tokens';
import { typeStyle, Words } from './Words';

interface Props extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder says the same. */
  bare?: boolean;
  /** What is wrong with the text, shown below it. */
  fault?: string | null;
  /** At the end of the line: a unit or a button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** An underlined field. Its line thickens while it has the focus. */
export function LineField({ label, bare, fault, trailing, ...input }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      {!bare && (
        <Words size="caption" aria-hidden>
          {label}
        </Words>
      )}
      <View
        style={[
          styles.line,
          focused && styles.focused,
          { borderColor: fault ? colors.accent : colors.ink },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(fault)}
          autoCorrect={false}
          keyboardAppearance={scheme}
          cursorColor={colors.ink}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={TYPE.action.mostScale}
          style={[typeStyle('action'), styles.input, { color: colors.ink }]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {trailing}
      </View>
      {fault ? (
        <Words size="caption" tone="accent" role="alert" style={styles.fault}>
          {fault}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderBottomWidth: 1,
    paddingBottom: 2,
  },
  focused: { borderBottomWidth: 3, paddingBottom: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SPACE.touch,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fault: { marginTop: 4 },
});
