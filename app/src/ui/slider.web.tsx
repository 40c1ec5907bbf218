import { useEffect, useEffectEvent, useRef } from 'react';
import type { SliderProps } from './slider';
import { useColours } from './theme';
import { size } from './tokens';

const DIRECTIONS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export function Slider({ label, value, valueText, max, keyStep, onDrag, onChange }: SliderProps) {
  const input = useRef<HTMLInputElement>(null);
  const settle = useEffectEvent(onChange);
  // React's `onChange` fires all through a drag. The browser's own event waits for its end.
  useEffect(() => {
    const range = input.current;
    const listener = () => range && settle(range.valueAsNumber);
    range?.addEventListener('change', listener);
    return () => range?.removeEventListener('change', listener);
  }, []);

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={max}
      value={Math.round(value)}
      onChange={({ target }) => onDrag(target.valueAsNumber)}
      onKeyDown={(event) => {
        const direction = DIRECTIONS[event.key];
        if (!direction) return;
        event.preventDefault();
        onChange(Math.max(0, Math.min(max, value + direction * keyStep)));
      }}
      style={{
        width: '100%',
        height: size.touch,
        margin: 0,
        accentColor: useColours().link,
        cursor: 'pointer',
      }}
    />
  );
}
