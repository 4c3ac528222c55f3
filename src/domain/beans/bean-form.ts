import { object, string, type ObjectSchema } from 'yup';

import { collapseWhitespace } from '@core/text';
import { createDecimalSchema, nameSchema, shortTextSchema } from '@domain/input/field-schemas';
import { readDecimal } from '@domain/input/parse-decimal';

import { BEAN_DENSITIES, BEAN_PROCESSES, MOISTURE_RANGE_PCT, type BeanValues } from './bean';

export interface BeanForm extends Pick<BeanValues, 'name' | 'density' | 'process'> {
  origin: string;
  moisture: string;
}

export const beanFormSchema: ObjectSchema<BeanForm> = object({
  name: nameSchema,
  origin: shortTextSchema,
  density: string().oneOf(BEAN_DENSITIES).defined(),
  process: string().oneOf(BEAN_PROCESSES).defined(),
  moisture: createDecimalSchema({ range: MOISTURE_RANGE_PCT, rangeCode: 'moistureRange' }),
});

export function readBeanForm({ name, origin, density, process, moisture }: BeanForm): BeanValues {
  return {
    name: collapseWhitespace(name),
    origin: collapseWhitespace(origin) || null,
    density,
    process,
    moisturePct: readDecimal(moisture),
  };
}
