import type { ImportRow } from '@faaji/contract/api/cinema-shapes';
import { plural } from '@faaji/contract/words';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { TwoLines } from '../../../../core/console/table';
import { useUnsaved } from '../../../../core/console/unsaved';
import { Badge } from '../../../../ui/badge';
import { Button } from '../../../../ui/button';
import { Icon } from '../../../../ui/icon';
import { Column, Row } from '../../../../ui/layout';
import { useColours } from '../../../../ui/theme';
import { radius } from '../../../../ui/tokens';
import { type OnMove, PreviewRow, VERDICTS } from './preview-row';

const ROWS_AT_FIRST = 20;
const MORE_ROWS = 200;
/** Rows that need a fix come first, so that none hides among thousands. */
const ORDER = ['problem', 'ready', 'duplicate'] as const;

interface Props {
  fileName: string;
  rows: ImportRow[];
  /** Rows were pasted or moved, which choosing the file again would not bring back. */
  worked: boolean;
  onReplace: () => void;
  onMove: OnMove;
}

export function Preview({ fileName, rows, worked, onReplace, onMove }: Props) {
  useUnsaved(worked);
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  const groups = ORDER.map((status) => ({
    ...VERDICTS[status],
    members: rows.filter((row) => row.status === status),
  }));
  return (
    <>
      <Row
        gap={12}
        padding={8}
        style={{ paddingLeft: 12, borderRadius: radius.control, backgroundColor: useColours().sunken }}
      >
        <Icon glyph={FileText} colour="link" />
        <Column grow>
          <TwoLines title={fileName} detail={`${plural(rows.length, 'showtime')}, not imported yet`} />
        </Column>
        <Button compact variant="link" label="Replace" onPress={onReplace} />
      </Row>
      <Row wrap aria-live="polite">
        {groups.map(
          ({ words, tone, icon, members }) =>
            members.length > 0 && (
              <Badge key={words} tone={tone} icon={icon} label={plural(members.length, words, words)} />
            ),
        )}
      </Row>
      <Column role="list" gap={4}>
        {groups
          .flatMap(({ members }) => members)
          .slice(0, shown)
          .map((row, index) => (
            <PreviewRow key={index} {...row} onMove={onMove} />
          ))}
      </Column>
      {shown < rows.length && (
        <Button variant="link" label="Show more rows" onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </>
  );
}
