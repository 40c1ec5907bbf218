import { lagosTime } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { useState } from 'react';
import { Panel } from '../../../../core/console/panel';
import { ChangeButton } from '../../../../core/console/save-button';
import { Failure } from '../../../../ui/callout';
import { Text } from '../../../../ui/text';
import { showToast } from '../../../../ui/toast';
import { Preview } from './preview';
import { Sources } from './sources';
import { useImport } from './use-import';

const TITLE = 'Import schedule';

export function ImportPanel({
  onSaved,
  onClose,
}: {
  onSaved: (firstStart: string) => void;
  onClose: () => void;
}) {
  const { preview, check, commit, startOver } = useImport();
  const [pasted, setPasted] = useState('');

  if (!preview) {
    const checkPasted = () => {
      const content = new Blob([pasted]);
      check.mutate({ file: { name: 'Pasted rows', bytes: content.size, content } });
    };
    const footer = (
      <ChangeButton
        label="Preview"
        saving={check}
        disabledBecause={!pasted.trim() && !check.isPending && 'Choose a file, or paste some rows.'}
        onPress={checkPasted}
      />
    );
    return (
      <Panel title={TITLE} onClose={onClose} footer={footer}>
        <Sources pasted={pasted} onPaste={setPasted} onFile={(file) => check.mutate({ file })} />
      </Panel>
    );
  }

  const { file, moves, rows } = preview;
  const starts = rows
    .flatMap(({ status, showtime }) => (status === 'ready' && showtime ? [showtime.startsAt] : []))
    .sort();
  const skipped = rows.filter(({ status }) => status === 'problem').length;
  function onSuccess({ added }: { added: number }) {
    showToast({
      title: added > 0 ? `${plural(added, 'showtime')} now on sale` : 'There was nothing new to add',
    });
    if (starts[0]) onSaved(starts[0]);
  }
  const footer = (
    <>
      {skipped > 0 && starts.length > 0 && (
        <Text variant="small" colour="muted" align="center">
          {plural(skipped, 'row is', 'rows are')} skipped unless fixed.
        </Text>
      )}
      <ChangeButton
        label={`Import ${plural(starts.length, 'showtime')}`}
        saving={{ isPending: commit.isPending || check.isPending, error: commit.error }}
        disabledBecause={starts.length === 0 && 'No row is both new and ready.'}
        onPress={() => commit.mutate(preview, { onSuccess })}
      />
    </>
  );
  return (
    <Panel title={TITLE} onClose={onClose} footer={footer}>
      <Failure error={check.error} />
      <Preview
        fileName={file.name}
        rows={rows}
        worked={pasted.trim() !== '' || moves !== undefined}
        onReplace={startOver}
        onMove={(row, startsAt) => check.mutate({ file, moves: { ...moves, [row]: lagosTime(startsAt) } })}
      />
    </Panel>
  );
}
