import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type Schema } from 'yup';

/**
 * Validates a flat form with a yup schema. Metro resolves @hookform/resolvers to CommonJS, which would bundle
 * react-hook-form a second time and exceed the bundle size limit.
 */
export function createResolver<Form extends FieldValues>(schema: Schema): Resolver<Form> {
  return (values) => {
    try {
      schema.validateSync(values, { abortEarly: false });
      return { values, errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errors = Object.fromEntries(
        error.inner.map(({ path = '', message }) => [path, { type: 'validate', message }]),
      );
      return { values: {}, errors: errors as FieldErrors<Form> };
    }
  };
}
