import { useState, type ReactElement } from 'react';

import { ChoiceSheet, type ChoiceSheetProps } from '@presentation/base/widgets/sheets/choice-sheet';
import type { IconName } from '@presentation/base/widgets/text/icon';

import { ListRow } from './list-row';

interface ChoiceRowProps<Value> extends Omit<ChoiceSheetProps<Value>, 'onClose'> {
  icon: IconName;
}

/** Shows the selected choice, and opens a sheet to change it. */
export function ChoiceRow<Value extends string | null>({ icon, ...sheetProps }: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = sheetProps.choices.find(({ value }) => value === sheetProps.selectedValue);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedChoice?.label ?? ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
