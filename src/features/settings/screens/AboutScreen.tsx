import { Screen } from "../../../components/Screen";

export function AboutScreen() {
  return (
    <Screen title="About" testID="unbuilt">
      {null}
    </Screen>
  );
}
