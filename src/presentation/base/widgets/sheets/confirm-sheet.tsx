import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@presentation/base/widgets/buttons/button';
import { AppText } from '@presentation/base/widgets/text/app-text';

import { Sheet } from './sheet';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after a confirmation too. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
          <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
