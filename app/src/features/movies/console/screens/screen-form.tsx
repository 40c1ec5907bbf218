import type { OwnScreen } from '@faaji/contract/api/cinema-shapes';
import { LIMITS } from '@faaji/contract/limits';
import { type SeatMap, seatsOf } from '@faaji/contract/seats';
import { plural } from '@faaji/contract/words';
import { useForm } from '@tanstack/react-form';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useChange } from '../../../../api/client';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { useWorkplace } from '../../../../core/console/pages';
import { Button } from '../../../../ui/button';
import { Failure } from '../../../../ui/callout';
import { Checkbox } from '../../../../ui/choice';
import { Field } from '../../../../ui/field';
import { bind, required } from '../../../../ui/form';
import { Column, Row } from '../../../../ui/layout';
import { ConfirmSheet } from '../../../../ui/sheet';
import { MapEditor } from './map-editor';
import { useDrawing } from './use-drawing';

export function describeMap(map: SeatMap): string {
  const seats = seatsOf(map);
  const wheelchairs = seats.filter(({ wheelchair }) => wheelchair).length;
  return `${plural(seats.length, 'seat')}, with ${plural(wheelchairs, 'wheelchair place')}`;
}

interface Props {
  title: string;
  screen: OwnScreen;
  onClose: () => void;
}

export function ScreenForm({ title, screen: { id, name, withdrawn, seatMap }, onClose }: Props) {
  const params = { storeId: useWorkplace().id, screenId: id };
  const drawing = useDrawing(seatMap);
  const [leaving, setLeaving] = useState(false);
  const save = useChange('PUT /stores/:storeId/screens/:screenId', onClose);
  const form = useForm({
    defaultValues: { name, withdrawn },
    onSubmit: ({ value }) => save.mutate({ params, body: { ...value, seatMap: drawing.map } }),
  });
  const leave = () => (drawing.map === seatMap && form.state.isDefaultValue ? onClose() : setLeaving(true));

  const actions = (
    <>
      <Button compact icon={ChevronLeft} label="All screens" onPress={leave} />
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
    <ConsoleScreen title={title} subtitle={describeMap(drawing.map)} actions={actions}>
      <Failure error={save.error} />
      <Row gap={16} align="flex-end">
        <Column grow>
          <form.Field name="name" validators={required('Enter a name.')}>
            {(field) => <Field label="Name" maxLength={LIMITS.nameLength} {...bind(field)} />}
          </form.Field>
        </Column>
        <form.Field name="withdrawn">
          {(field) => (
            <Checkbox
              label="In use"
              value={!field.state.value}
              onChange={(inUse) => field.handleChange(!inUse)}
            />
          )}
        </form.Field>
      </Row>
      <MapEditor {...drawing} />
      {leaving && (
        <ConfirmSheet
          title="Leave without saving?"
          detail="Your changes to this screen will be lost."
          confirmLabel="Discard changes"
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </ConsoleScreen>
  );
}
