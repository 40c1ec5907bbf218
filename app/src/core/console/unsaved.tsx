import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { createContext, type ReactNode, use, useEffect, useId, useMemo, useState } from 'react';
import { ConfirmSheet } from '../../ui/sheet';

const Guard = createContext<{
  /** For this guard and each one around it, the forms inside it that have changes. */
  lists: Set<string>[];
  leave: (go: () => void) => void;
}>({ lists: [], leave: (go) => go() });

/** `leave` asks first if a form inside `guarded` has unsaved changes. A page has one guard, and so has each panel. */
export function useLeaveGuard() {
  const outer = use(Guard);
  const [asked, setAsked] = useState<{ go: () => void }>();
  const guard = useMemo(() => {
    const unsaved = new Set<string>();
    return {
      lists: [...outer.lists, unsaved],
      leave: (go: () => void) => (unsaved.size > 0 ? setAsked({ go }) : go()),
    };
  }, [outer]);

  const guarded = (children: ReactNode) => (
    <Guard value={guard}>
      {children}
      {asked && (
        <ConfirmSheet
          title="Leave without saving?"
          detail="Your changes will be lost."
          confirmLabel="Discard changes"
          onConfirm={() => {
            setAsked(undefined);
            asked.go();
          }}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Guard>
  );
  return { leave: guard.leave, guarded };
}

/** For whatever takes the open form's place, such as another row or another page. */
export const useLeave = () => use(Guard).leave;

export function useUnsaved(changed: boolean): void {
  const { lists } = use(Guard);
  const id = useId();
  useEffect(() => {
    if (changed) for (const list of lists) list.add(id);
    return () => {
      for (const list of lists) list.delete(id);
    };
  }, [changed, id, lists]);
}

export function useUnsavedForm(form: AnyFormApi): void {
  useUnsaved(useStore(form.store, ({ isDirty, isDefaultValue }) => isDirty && !isDefaultValue));
}

/** For a form that stays open after it is saved. */
export const markSaved = (form: AnyFormApi): void =>
  form.reset(form.state.values, { keepDefaultValues: true });
