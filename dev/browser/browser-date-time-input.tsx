import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { useTheme } from '@presentation/base/theme/theme-context';
import { fonts } from '@presentation/base/theme/typography';
import type { DateTimeInputProps } from '@presentation/base/widgets/inputs/date-time-input';

export function BrowserDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={DateTime.fromISO(value).toFormat("yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        if (target.value !== '') onChange(new Date(target.value).toISOString());
      }}
      style={{
        flex: 1,
        height: 44,
        border: 0,
        outline: 0,
        background: 'none',
        color: colors.textPrimary,
        colorScheme: scheme,
        font: `16px ${fonts.semiBold}`,
      }}
    />
  );
}
