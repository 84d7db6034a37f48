import type {
  FieldError,
  FieldErrors,
  FieldValues,
  Resolver,
} from "react-hook-form";
import * as v from "valibot";

/** The key of an issue that has no field. Not "root", whose message `useSubmit` shows to the user. */
const schemaErrorKey = "schema";

/** Returns a `useForm` resolver that parses with `schema`, and reports the first issue of each top-level field. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values, _context, { criteriaMode }) => {
    const result = v.safeParse(schema, values, {
      abortPipeEarly: criteriaMode !== "all",
    });
    if (result.success) return { values: result.output, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const { path, type, message } of result.issues) {
      const fieldName = String(path?.[0].key ?? schemaErrorKey);
      errors[fieldName] ??= { type, message };
    }
    return { values: {}, errors: errors as FieldErrors<Input> };
  };
}
