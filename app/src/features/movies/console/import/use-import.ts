import { SCHEDULE_FILE } from '@faaji/contract/cinema';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ImportRow } from '@faaji/contract/api/cinema-shapes';
import { refreshAll } from '../../../../api/client';
import { uploadFile } from '../../../../api/upload';
import { useWorkplace } from '../../../../core/console/pages';
import type { PickedFile } from '../../../../device/pick-file';

interface Source {
  file: PickedFile;
  /** New start times, by row number. */
  moves?: Record<number, string>;
}

/** The server keeps nothing between the preview and the import, so both send the same file and moves. */
export function useImport() {
  const params = { storeId: useWorkplace().id };
  const request = ({ file, moves = {} }: Source) => {
    const query = {
      moves: Object.entries(moves)
        .map((move) => move.join('@'))
        .join(),
    };
    return [
      { params, query },
      { file, rule: SCHEDULE_FILE },
    ] as const;
  };
  const [preview, setPreview] = useState<Source & { rows: ImportRow[] }>();
  const check = useMutation({
    mutationFn: (source: Source) => uploadFile('POST /stores/:storeId/schedule-previews', ...request(source)),
    onSuccess: ({ rows }, source) => setPreview({ ...source, rows }),
  });
  const commit = useMutation({
    mutationFn: (source: Source) => uploadFile('POST /stores/:storeId/schedule-imports', ...request(source)),
    onSettled: () => void refreshAll(),
  });
  function startOver() {
    setPreview(undefined);
    commit.reset();
  }
  return { preview, check, commit, startOver };
}
