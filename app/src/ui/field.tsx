import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius, size, type } from './tokens';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain from its place, such as a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, hint, error, before, after, style, ...input }: FieldProps) {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const edge = colours[error ? 'bad' : focused ? 'link' : 'edge'];
  return (
    <Column gap={4}>
      {!hideLabel && (
        <Text variant="small" strong aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={{
          paddingHorizontal: 12,
          borderRadius: radius.control,
          borderWidth: 1,
          borderColor: edge,
          boxShadow: focused ? `0 0 0 1px ${edge}` : undefined,
          backgroundColor: colours.surface,
        }}
      >
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={colours.muted}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          // The frame around it shows the focus.
          style={[
            type.body,
            {
              flex: 1,
              minWidth: 0,
              minHeight: size.button - 2,
              paddingVertical: 12,
              color: colours.ink,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
            style,
          ]}
        />
        {after}
      </Row>
      {note ? (
        <Text id={noteId} role={error ? 'alert' : undefined} variant="small" colour={error ? 'bad' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
