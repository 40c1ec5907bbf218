import { type Glyph, IconDisc } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius } from './tokens';

const THICKNESS = 8;

interface Bar {
  label: string;
  value: number;
  detail?: string;
  icon?: Glyph;
}

interface Props {
  /** What the chart shows, for a screen reader. */
  label: string;
  bars: Bar[];
  format: (value: number) => string;
}

/** Bars that run across, each under its name and value, so that the chart also reads as a list. */
export function BarChart({ label, bars, format }: Props) {
  const { link, sunken } = useColours();
  const longest = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Column role="list" aria-label={label} gap={16}>
      {bars.map((bar) => (
        <Row key={bar.label} role="listitem" accessible gap={12}>
          {bar.icon && <IconDisc glyph={bar.icon} />}
          <Column grow gap={4}>
            <Row wrap align="baseline" justify="space-between">
              <Text variant="small" strong style={{ flexShrink: 1 }}>
                {bar.label}
              </Text>
              <Text variant="small" strong>
                {format(bar.value)}
              </Text>
            </Row>
            <Column
              aria-hidden
              style={{ height: THICKNESS, borderRadius: radius.round, backgroundColor: sunken }}
            >
              {bar.value > 0 && (
                <Column
                  grow
                  style={{
                    width: `${(100 * bar.value) / longest}%`,
                    minWidth: THICKNESS,
                    borderRadius: radius.round,
                    backgroundColor: link,
                  }}
                />
              )}
            </Column>
            {bar.detail ? (
              <Text variant="caption" colour="muted">
                {bar.detail}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
