import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '@presentation/base/theme/colors';
import { ConfirmSheet, type ConfirmSheetProps } from '@presentation/base/widgets/sheets/confirm-sheet';

import { IconButton } from './icon-button';

interface DeleteButtonProps extends Omit<ConfirmSheetProps, 'onClose'> {
  label?: string;
  color?: ColorName;
}

/** A trash icon that asks for confirmation. */
export function DeleteButton({ label, color = 'danger', ...sheetProps }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color={color}
        label={label ?? t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ConfirmSheet {...sheetProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
