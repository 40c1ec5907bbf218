import { useMutation } from '@tanstack/react-query';
import Image from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { scanPickedPhoto } from '../../device/photo-scan';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';

const explain = (title: string) =>
  showToast({ icon: TriangleAlert, title, detail: 'Try another photo, or type the code.' });

/** Reads the one QR code in a photo that the person picks. */
export function PhotoButton({ onCode }: { onCode: (code: string) => void }) {
  const reading = useMutation({
    mutationFn: scanPickedPhoto,
    onSuccess(codes) {
      if (!codes) return;
      const [code, ...others] = codes;
      if (code === undefined) explain('No QR code in that photo');
      else if (others.length > 0) explain('That photo has more than one QR code');
      else onCode(code);
    },
    onError: () => explain('We couldn’t read that photo'),
  });
  return (
    <Button
      compact
      grow
      icon={Image}
      label="Scan a photo"
      busy={reading.isPending}
      onPress={reading.mutate}
    />
  );
}
