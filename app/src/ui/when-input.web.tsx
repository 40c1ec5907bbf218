import { useState } from 'react';
import { useColours } from './theme';
import { radius, size, type } from './tokens';
import type { WhenProps } from './when-input';

export function WhenInput({ label, mode, value, onChange }: WhenProps) {
  const { ink, edge, surface } = useColours();
  // The browser reports a half-typed date as empty.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={halfTyped ? '' : value}
      onChange={({ target }) => {
        setHalfTyped(!target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setHalfTyped(false)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.button,
        padding: '0 12px',
        border: `1px solid ${edge}`,
        borderRadius: radius.control,
        background: surface,
        color: ink,
        font: `${type.body.fontSize}px ${type.body.fontFamily}`,
      }}
    />
  );
}
