import { askFor, AUDIO_FILE, IMAGE_FILE, VIDEO_FILE } from '@faaji/contract/files';
import { useMutation } from '@tanstack/react-query';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { use, useEffect, useRef, useState } from 'react';
import { type Upload, uploadFile } from '../../api/upload';
import { pickFile } from '../../device/pick-file';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { OpenConsole } from './pages';
import { UploadPreview } from './upload-preview';

const PREVIEW_SIZE = 72;

const TYPES = {
  image: { rule: IMAGE_FILE, glyph: ImageIcon },
  video: { rule: VIDEO_FILE, glyph: Film },
  'private-image': { rule: IMAGE_FILE, glyph: ImageIcon },
  audio: { rule: AUDIO_FILE, glyph: AudioLines },
};

interface Props {
  label: string;
  /** `private-image` and `audio` are for admins, and get an address that soon stops working. */
  type: keyof typeof TYPES;
  /** The uploaded file's address. */
  value: string | null;
  onChange: (url: string | null) => void;
  /** For a form that should not be saved half-way through an upload. */
  onBusyChange?: (busy: boolean) => void;
  error?: string;
}

function useUpload({ type, onChange, onBusyChange }: Props) {
  const { store } = use(OpenConsole);
  const [share, setShare] = useState(0);
  const transfer = useRef<AbortController>(undefined);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (upload: Upload) =>
      store && (type === 'image' || type === 'video')
        ? uploadFile(`POST /stores/:storeId/uploads/${type}`, { params: { storeId: store.id } }, upload)
        : uploadFile(`POST /admin/uploads/${type}`, {}, upload),
  });
  useEffect(() => () => transfer.current?.abort(), []);
  useEffect(() => onBusyChange?.(isPending), [onBusyChange, isPending]);

  async function choose() {
    const { rule } = TYPES[type];
    const file = await pickFile(rule);
    if (!file) return;
    setShare(0);
    const { signal } = (transfer.current = new AbortController());
    mutate({ file, rule, signal, onProgress: setShare }, { onSuccess: ({ url }) => onChange(url) });
  }
  function cancel() {
    transfer.current?.abort();
    reset();
  }
  return { choose, cancel, share, isPending, refusal: error?.message };
}

/** Picks a file and uploads it at once, for the store or the admin whose console is open. */
export function UploadField(props: Props) {
  const { label, type, value, onChange } = props;
  const { choose, cancel, share, isPending, refusal } = useUpload(props);
  const { rule, glyph } = TYPES[type];
  const error = isPending ? undefined : (refusal ?? props.error);
  const named = (verb: string) => ({ label: verb, 'aria-label': `${verb} ${label.toLowerCase()}` });

  return (
    <Column gap={4} role="group" aria-label={label}>
      <Text variant="small" strong aria-hidden>
        {label}
      </Text>
      <Row gap={12}>
        {value && rule !== IMAGE_FILE ? (
          <UploadPreview label={label} url={value} size={PREVIEW_SIZE} />
        ) : (
          <Picture
            url={value}
            width={PREVIEW_SIZE}
            height={PREVIEW_SIZE}
            placeholder={glyph}
            label={value ? label : undefined}
          />
        )}
        {isPending ? (
          <>
            <Column gap={8} grow>
              <Text variant="small">
                {share < 1 ? `Uploading, ${Math.floor(share * 100)}%` : 'Checking…'}
              </Text>
              <ProgressBar share={share} label={`${label} upload`} />
            </Column>
            <Button compact variant="link" {...named('Cancel')} onPress={cancel} />
          </>
        ) : (
          <Row wrap grow gap={12}>
            <Button compact {...named(value ? 'Replace' : 'Upload')} onPress={choose} />
            {value ? (
              <Button compact variant="link" {...named('Remove')} onPress={() => onChange(null)} />
            ) : null}
          </Row>
        )}
      </Row>
      {error || !value ? (
        <Text role={error ? 'alert' : undefined} variant="small" colour={error ? 'bad' : 'muted'}>
          {error ?? askFor(rule)}
        </Text>
      ) : null}
    </Column>
  );
}
