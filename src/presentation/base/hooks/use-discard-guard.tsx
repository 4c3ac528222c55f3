import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@presentation/base/widgets/sheets/confirm-sheet';

type Action = () => void;

export interface DiscardGuard {
  /** Runs `action`, which leaves the screen, without asking. A second call does nothing. */
  leave: (action: Action) => void;
  /** Like `leave`, but asks first if there are unsaved changes. */
  confirmAndLeave: (action: Action) => void;
  /** Render this in the screen. */
  discardSheet: ReactElement | null;
}

/** Asks before any navigation that would drop the unsaved changes of a form. */
export function useDiscardGuard<Form extends FieldValues>(control: Control<Form>): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [pending, setPending] = useState<{ action: Action } | null>(null);
  const isLeavingRef = useRef(false);

  function leave(action: Action): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    action();
  }

  usePreventRemove(isDirty, ({ data }) => {
    const action = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current) action();
    else setPending({ action });
  });

  return {
    leave,
    confirmAndLeave: (action) => (isDirty ? setPending({ action }) : leave(action)),
    discardSheet: pending && (
      <ConfirmSheet
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => leave(pending.action)}
        onClose={() => setPending(null)}
      />
    ),
  };
}
