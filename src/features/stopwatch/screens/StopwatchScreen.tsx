import { Screen } from "../../../components/Screen";

export function StopwatchScreen() {
  return (
    <Screen title="Stopwatch" testID="unbuilt">
      {null}
    </Screen>
  );
}
