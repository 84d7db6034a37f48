import type { State } from "../../models/State";

export type Selector<Value> = (state: State) => Value;

/**
 * A view of the state that is worked out again only when one of its inputs is no longer the
 * same object. Results hang on the first input, so they go when it does.
 */
export function selector<Inputs extends [object, ...unknown[]], Value>(
  pick: (state: State) => [...Inputs],
  compute: (...inputs: Inputs) => Value,
): Selector<Value> {
  const results = new WeakMap<object, { inputs: Inputs; value: Value }>();
  return (state) => {
    const inputs = pick(state) as Inputs;
    const last = results.get(inputs[0]);
    if (last?.inputs.every((input, index) => input === inputs[index]))
      return last.value;
    const value = compute(...inputs);
    results.set(inputs[0], { inputs, value });
    return value;
  };
}
