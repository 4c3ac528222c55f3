import { getFormErrors } from '@test/support/get-form-errors';

import { beanFormSchema, readBeanForm } from '../bean-form';

const FORM = { name: 'Guji', origin: '', density: 'high', process: 'natural', moisture: '' };

it.each([{}, { name: ` ${'x'.repeat(60)} ` }, { moisture: '6' }, { moisture: '14,0' }])('accepts %j', (changes) => {
  expect(getFormErrors(beanFormSchema, { ...FORM, ...changes })).toEqual({});
});

it.each([
  ['name', '   ', 'nameRequired'],
  ['name', 'x'.repeat(61), 'textTooLong'],
  ['origin', 'x'.repeat(61), 'textTooLong'],
  ['moisture', '5.9', 'moistureRange'],
  ['moisture', '14.1', 'moistureRange'],
  ['moisture', 'dry', 'notANumber'],
])('refuses %s %p with %s', (field, text, code) => {
  expect(getFormErrors(beanFormSchema, { ...FORM, [field]: text })).toEqual({ [field]: code });
});

it('reads blank optional fields as null', () => {
  expect(readBeanForm({ ...FORM, origin: ' ' })).toMatchObject({ origin: null, moisturePct: null });
});

it('normalizes the typed values', () => {
  expect(readBeanForm({ ...FORM, name: ' Guji  Hambela ', origin: ' Ethiopia', moisture: '11,5' })).toEqual({
    name: 'Guji Hambela',
    origin: 'Ethiopia',
    density: 'high',
    process: 'natural',
    moisturePct: 11.5,
  });
});
