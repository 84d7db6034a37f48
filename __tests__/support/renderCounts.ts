import { screen } from "@testing-library/react-native";

/** Returns the props object of each component's first child. It is replaced when the component renders. */
function captureChildProps(components) {
  return Object.entries(components).map(([name, component]) => {
    // A `memo` wrapper holds its function in `type`.
    const [instance] = screen.UNSAFE_getAllByType(component.type ?? component);
    return { name, props: instance.children[0].props };
  });
}

/** Runs `step` `stepCount` times and returns, by name, the number of steps in which each of `components` rendered. */
export async function countRenders(components, stepCount, step) {
  const counts = Object.fromEntries(
    Object.keys(components).map((name) => [name, 0]),
  );
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const previous = captureChildProps(components);
    await step();
    captureChildProps(components).forEach(({ name, props }, index) => {
      if (props !== previous[index].props) counts[name] += 1;
    });
  }
  return counts;
}
