import { ValidationError } from 'yup';

/** Returns the validation code of each invalid field of `form`, by field name. */
export function getFormErrors(schema, form) {
  try {
    schema.validateSync(form, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
