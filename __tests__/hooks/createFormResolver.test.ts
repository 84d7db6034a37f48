import * as v from "valibot";

import { createFormResolver } from "../../src/hooks/createFormResolver";

const Form = v.object({
  name: v.pipe(v.string(), v.trim(), v.minLength(2, "short"), v.regex(/^\w+$/)),
  days: v.array(v.number()),
});

function resolveValues(schema, values, options = {}) {
  return createFormResolver(schema)(values, undefined, options);
}

test("returns the parsed values of a valid form", () => {
  expect(resolveValues(Form, { name: " Ada ", days: [1] })).toEqual({
    values: { name: "Ada", days: [1] },
    errors: {},
  });
});

test("reports the first issue of a field", () => {
  const { errors } = resolveValues(
    Form,
    { name: "!", days: [] },
    { criteriaMode: "all" },
  );
  expect(errors).toEqual({ name: { type: "min_length", message: "short" } });
});

test("reports a nested issue on its top-level field", () => {
  const { errors } = resolveValues(Form, { name: "Ada", days: ["Monday"] });
  expect(errors.days.type).toBe("number");
});

test("reports an issue that has no field", () => {
  const schema = v.pipe(
    Form,
    v.check(({ days }) => days.length > 0),
  );
  const { errors } = resolveValues(schema, { name: "Ada", days: [] });
  expect(Object.keys(errors)).toEqual(["schema"]);
});

test('runs a form-level check after a field error if criteriaMode is "all"', () => {
  const schema = v.pipe(
    Form,
    v.forward(
      v.check(({ days }) => days.length > 0),
      ["days"],
    ),
  );
  const { errors } = resolveValues(
    schema,
    { name: "", days: [] },
    { criteriaMode: "all" },
  );
  expect(Object.keys(errors)).toEqual(["name", "days"]);
});
