import type { OwnScreen } from '@faaji/contract/api/cinema-shapes';
import { LIMITS } from '@faaji/contract/limits';
import { PLACE, type SeatMap, seatsOf } from '@faaji/contract/seats';
import { plural } from '@faaji/contract/words';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useChange } from '../../../../api/client';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { OfferedBox } from '../../../../core/console/offered-box';
import { useWorkplace } from '../../../../core/console/pages';
import { afterSaving } from '../../../../core/console/save-button';
import { useLeave, useUnsaved, useUnsavedForm } from '../../../../core/console/unsaved';
import { Button } from '../../../../ui/button';
import { Failure } from '../../../../ui/callout';
import { Field } from '../../../../ui/field';
import { bind, required } from '../../../../ui/form';
import { Column, Row } from '../../../../ui/layout';
import { MapEditor } from './map-editor';
import { useDrawing } from './use-drawing';

export function describeMap(map: SeatMap): string {
  const seats = seatsOf(map);
  const wheelchairs = seats.filter(({ wheelchair }) => wheelchair).length;
  return `${plural(seats.length, 'seat')}, with ${plural(wheelchairs, 'wheelchair place')}`;
}

const newScreen = (number: number) => ({
  id: randomUUID(),
  name: `Screen ${number}`,
  seatMap: Array.from({ length: 8 }, () => PLACE.seat.repeat(12)),
  withdrawn: false,
});

interface Props {
  /** Left out for a new one, which is named by `number`. */
  screen?: OwnScreen;
  number: number;
  onClose: () => void;
}

export function ScreenForm({ screen, number, onClose }: Props) {
  const [{ id, name, withdrawn, seatMap }] = useState(() => screen ?? newScreen(number));
  const params = { storeId: useWorkplace().id, screenId: id };
  const drawing = useDrawing(seatMap);
  const leave = useLeave();
  const save = useChange('PUT /stores/:storeId/screens/:screenId', afterSaving('Screen saved', onClose));
  const form = useForm({
    defaultValues: { name, withdrawn },
    onSubmit: ({ value }) => save.mutate({ params, body: { ...value, seatMap: drawing.map } }),
  });
  useUnsavedForm(form);
  useUnsaved(drawing.map !== seatMap);

  const actions = (
    <>
      <Button compact icon={ChevronLeft} label="All screens" onPress={() => leave(onClose)} />
      <Button
        compact
        variant="main"
        label="Save screen"
        busy={save.isPending}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
  return (
    <ConsoleScreen
      title={screen ? 'Edit screen' : 'New screen'}
      subtitle={describeMap(drawing.map)}
      actions={actions}
    >
      <Failure error={save.error} />
      <Row gap={16} align="flex-end">
        <Column grow>
          <form.Field name="name" validators={required('Enter a name.')}>
            {(field) => <Field label="Name" maxLength={LIMITS.nameLength} {...bind(field)} />}
          </form.Field>
        </Column>
        <form.Field name="withdrawn">{(field) => <OfferedBox label="In use" field={field} />}</form.Field>
      </Row>
      <MapEditor {...drawing} />
    </ConsoleScreen>
  );
}
