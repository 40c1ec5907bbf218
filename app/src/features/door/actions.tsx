import ScanLine from 'lucide-react-native/icons/scan-line';
import { PhotoButton } from '../../core/scanner/photo-button';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import type { Scans } from './use-scans';
import { isUnlisted } from './words';

interface Props {
  scans: Scans;
  onNext: () => void;
  onType: () => void;
}

/** What staff can still do for the guest in front of them. */
function remedyFor({ error, verdict, retry, admitEarly }: Scans) {
  if (error || (verdict && isUnlisted(verdict))) return { label: 'Try again', onPress: retry };
  if (verdict?.result === 'too_early') return { label: 'Admit anyway', onPress: admitEarly };
  return undefined;
}

export function Actions({ scans, onNext, onType }: Props) {
  const remedy = remedyFor(scans);
  const next = { label: 'Scan next ticket', onPress: onNext };
  return (
    <>
      {remedy ? (
        <Row>
          <Button compact grow {...next} />
          <Button compact grow variant="main" {...remedy} />
        </Row>
      ) : (
        (scans.verdict || scans.isPending) && (
          <Button variant="main" icon={ScanLine} busy={scans.isPending} {...next} />
        )
      )}
      <Row>
        <Button compact grow label="Type the code" onPress={onType} />
        <PhotoButton onCode={scans.check} />
      </Row>
    </>
  );
}
