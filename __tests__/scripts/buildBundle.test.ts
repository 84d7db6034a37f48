import { getHermesFlags } from "../../scripts/buildBundle";

test("the Android release that strips function names also writes the source map that restores them", () => {
  expect(getHermesFlags("android")).toEqual(
    expect.arrayContaining(["-fstrip-function-names", "-output-source-map"]),
  );
});
