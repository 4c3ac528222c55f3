import { usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@presentation/base/widgets/sheets/confirm-sheet';
import { useAppNavigation } from '@presentation/navigation/routes';

type Action = () => void;

export interface DiscardGuard {
  /** Runs `action`, which leaves the screen, without asking. A second call does nothing. */
  leaveScreen: (action: Action) => void;
  /** Like `leaveScreen`, but asks first if there are unsaved changes. */
  confirmAndLeave: (action: Action) => void;
  /** Render this in the screen. */
  discardSheet: ReactElement | null;
}

/** Asks before any navigation that would drop the unsaved changes of a form. */
export function useDiscardGuard<Form extends FieldValues>(control: Control<Form>): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const { isDirty } = useFormState({ control });
  const [pending, setPending] = useState<{ action: Action } | null>(null);
  const isLeavingRef = useRef(false);

  function leaveScreen(action: Action): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    action();
  }

  /** An alert can open the Timer over the form, so the screens above it close for the question to be seen. */
  function showFormAndAsk(action: Action): void {
    const { index, routes } = navigation.getState();
    const coveringScreenCount = index - routes.findIndex(({ key }) => key === routeKey);
    if (coveringScreenCount > 0) navigation.pop(coveringScreenCount);
    setPending({ action });
  }

  usePreventRemove(isDirty, ({ data }) => {
    const action = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current) action();
    else showFormAndAsk(action);
  });

  return {
    leaveScreen,
    confirmAndLeave: (action) => (isDirty ? setPending({ action }) : leaveScreen(action)),
    discardSheet: pending && (
      <ConfirmSheet
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => leaveScreen(pending.action)}
        onClose={() => setPending(null)}
      />
    ),
  };
}
