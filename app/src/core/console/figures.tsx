import { formatCount } from '@faaji/contract/money';
import { Amount } from '../../ui/amount';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { useIsWide } from './pages';

type Figure = { label: string; note?: string } & ({ kobo: number } | { count: number; unit?: string });

/** The few numbers at the top of a console page. */
export function Figures({ figures }: { figures: Figure[] }) {
  const { line } = useColours();
  const divider = useIsWide() && { paddingLeft: 24, borderLeftWidth: 1, borderColor: line };
  return (
    <Card>
      <Row wrap gap={24} align="stretch">
        {figures.map((figure, index) => (
          <Column
            key={figure.label}
            role="group"
            aria-label={figure.label}
            style={[{ flexGrow: 1, minWidth: 120 }, index > 0 && divider]}
          >
            <Text variant="small" strong>
              {figure.label}
            </Text>
            {'kobo' in figure ? (
              <Amount fixedSize variant="title" kobo={figure.kobo} />
            ) : (
              <Text variant="title">
                {formatCount(figure.count)}
                {figure.unit}
              </Text>
            )}
            {figure.note ? (
              <Text variant="caption" colour="muted">
                {figure.note}
              </Text>
            ) : null}
          </Column>
        ))}
      </Row>
    </Card>
  );
}
