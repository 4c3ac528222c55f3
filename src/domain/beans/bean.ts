import type { Range } from '@core/math';
import type { IsoDateTime } from '@domain/time/iso-date-time';

export const BEAN_DENSITIES = ['low', 'medium', 'high'] as const;
export const BEAN_PROCESSES = ['washed', 'natural', 'honey', 'other'] as const;
export const MOISTURE_RANGE_PCT: Range = { min: 6, max: 14 };

/** The properties of a bean that affect a plan. */
export interface BeanProperties {
  density: (typeof BEAN_DENSITIES)[number];
  process: (typeof BEAN_PROCESSES)[number];
  moisturePct: number | null;
}

export interface BeanValues extends BeanProperties {
  name: string;
  origin: string | null;
}

export interface Bean extends BeanValues {
  id: string;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export const GENERIC_BEAN: BeanProperties = { density: 'medium', process: 'washed', moisturePct: null };
