import type { State } from "../../models/State";

export type Selector<Value> = (state: State) => Value;

/**
 * Works `compute` out again only when one of its inputs is no longer the same object. Results
 * hang on the first input, so they go when it does.
 */
export function memoise<Inputs extends [object, ...unknown[]], Value>(
  compute: (...inputs: Inputs) => Value,
): (...inputs: Inputs) => Value {
  const results = new WeakMap<object, { inputs: Inputs; value: Value }>();
  return (...inputs) => {
    const last = results.get(inputs[0]);
    if (
      last?.inputs.length === inputs.length &&
      last.inputs.every((input, index) => input === inputs[index])
    )
      return last.value;
    const value = compute(...inputs);
    results.set(inputs[0], { inputs, value });
    return value;
  };
}

/** A memoised view of the parts of the state that `pick` names. */
export function selector<Inputs extends [object, ...unknown[]], Value>(
  pick: (state: State) => [...Inputs],
  compute: (...inputs: Inputs) => Value,
): Selector<Value> {
  const memoised = memoise(compute);
  return (state) => memoised(...(pick(state) as Inputs));
}

/** Caches one result for each `getKey(input)`, for the lifetime of the returned function. */
export function memoiseByKey<Input, Value>(
  compute: (input: Input) => Value,
  getKey: (input: Input) => string | number,
): (input: Input) => Value {
  const results = new Map<string | number, Value>();
  return (input) => {
    const key = getKey(input);
    if (!results.has(key)) results.set(key, compute(input));
    return results.get(key) as Value;
  };
}
