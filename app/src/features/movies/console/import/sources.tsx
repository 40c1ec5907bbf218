import { SCHEDULE_FILE } from '@faaji/contract/cinema';
import { LIMITS } from '@faaji/contract/limits';
import { formatCount } from '@faaji/contract/money';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useDownload } from '../../../../api/download';
import { useWorkplace } from '../../../../core/console/pages';
import { useUnsaved } from '../../../../core/console/unsaved';
import { type PickedFile, pickFile } from '../../../../device/pick-file';
import { Button } from '../../../../ui/button';
import { Failure } from '../../../../ui/callout';
import { Field } from '../../../../ui/field';
import { Text } from '../../../../ui/text';
import { type } from '../../../../ui/tokens';

const EXAMPLE = 'Movie, Screen, Date, Time, Price\nHarbour Lights, 1, 16 Jan, 7:30pm, 4500';

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onFile: (file: PickedFile) => void;
}

export function Sources({ pasted, onPaste, onFile }: Props) {
  useUnsaved(pasted.trim() !== '');
  const params = { storeId: useWorkplace().id };
  const template = useDownload('GET /stores/:storeId/schedule-template');
  async function choose() {
    const file = await pickFile(SCHEDULE_FILE);
    if (file) onFile(file);
  }
  return (
    <>
      <Text variant="small" colour="muted">
        Up to {formatCount(LIMITS.sheetRows)} showtimes, with dates day first. A row can list several times.
        You check every row before any goes on sale.
      </Text>
      <Button icon={FileUp} label="Choose a CSV or Excel file" onPress={choose} />
      <Field
        label="Or paste rows, with their header"
        placeholder={EXAMPLE}
        multiline
        numberOfLines={8}
        autoCorrect={false}
        textAlignVertical="top"
        style={type.small}
        value={pasted}
        onChangeText={onPaste}
      />
      <Failure error={template.error} />
      <Button
        variant="link"
        icon={Download}
        label="Download the template"
        busy={template.isPending}
        onPress={() => template.mutate({ params, fileName: 'schedule.csv' })}
      />
    </>
  );
}
