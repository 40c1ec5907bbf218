import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { guardBrowserExits } from '../../device/leaving';
import { ConfirmSheet } from '../../ui/sheet';

const Guard = createContext({
  /** Counts a changed form in or out, for this guard and each one around it. */
  count: (_step: 1 | -1): void => undefined,
  leave: (go: () => void) => go(),
});

/** `leave` asks first if a form inside `guarded` has unsaved changes. A page has one guard, and so has each panel. */
export function useLeaveGuard() {
  const countOutside = use(Guard).count;
  const [changedForms, setChangedForms] = useState(0);
  const [asked, setAsked] = useState<{ go: () => void }>();
  const unsaved = changedForms > 0;

  const count = useCallback(
    (step: 1 | -1) => {
      setChangedForms((forms) => forms + step);
      countOutside(step);
    },
    [countOutside],
  );
  const guard = useMemo(
    () => ({
      count,
      leave: (go: () => void) => (unsaved ? setAsked({ go }) : go()),
    }),
    [count, unsaved],
  );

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
  return { unsaved, leave: guard.leave, guarded };
}

/** Guards every way off a page: a link, Back, a reload and a closed tab. */
export function PageGuard({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const { unsaved, leave, guarded } = useLeaveGuard();
  usePreventRemove(unsaved, ({ data: { action } }) => {
    const go = () => navigation.dispatch(action);
    // A reset follows the browser's Back, which has been asked about already.
    if (action.type === 'RESET') go();
    else leave(go);
  });
  useEffect(() => (unsaved ? guardBrowserExits(leave) : undefined), [unsaved, leave]);
  return guarded(children);
}

/** For whatever takes the open form's place on the same page, such as another row. */
export const useLeave = () => use(Guard).leave;

/** Call it from inside the `Panel` that should ask. */
export function useUnsaved(changed: boolean): void {
  const { count } = use(Guard);
  useLayoutEffect(() => {
    if (!changed) return undefined;
    count(1);
    return () => count(-1);
  }, [changed, count]);
}

export function useUnsavedForm(form: AnyFormApi): void {
  useUnsaved(useStore(form.store, ({ isDirty, isDefaultValue }) => isDirty && !isDefaultValue));
}

/** For a form that stays open after it is saved. */
export const markSaved = (form: AnyFormApi): void =>
  form.reset(form.state.values, { keepDefaultValues: true });
