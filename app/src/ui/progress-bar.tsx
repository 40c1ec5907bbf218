import { Column } from './layout';
import { useColours } from './theme';
import { radius } from './tokens';

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }) {
  const { link, line } = useColours();
  return (
    <Column
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={{ borderRadius: radius.round, overflow: 'hidden', backgroundColor: line }}
    >
      <Column style={{ width: `${share * 100}%`, height: 4, backgroundColor: link }} />
    </Column>
  );
}
