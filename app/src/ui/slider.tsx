import NativeSlider from '@react-native-community/slider';
import { useColours } from './theme';
import { size } from './tokens';

export interface SliderProps {
  label: string;
  value: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  max: number;
  /** How far an arrow key moves it. */
  keyStep: number;
  /** The thumb is being dragged, and is here for now. */
  onDrag: (value: number) => void;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, max, onDrag, onChange }: SliderProps) {
  const { link, edge } = useColours();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      tapToSeek
      onValueChange={onDrag}
      onSlidingComplete={onChange}
      minimumTrackTintColor={link}
      maximumTrackTintColor={edge}
      thumbTintColor={link}
      style={{ height: size.touch }}
    />
  );
}
