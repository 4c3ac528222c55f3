import { createContext, type ComponentType } from 'react';

import type { IsoDateTime } from '@domain/time/iso-date-time';

export interface DateTimeInputProps {
  label: string;
  value: IsoDateTime;
  onChange: (value: IsoDateTime) => void;
}

/** The content of a `Field` that edits a date and time. The entry point supplies it, since the picker is native. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;

export const DateTimeInputContext = createContext<{ DateTimeInput: DateTimeInput } | null>(null);
