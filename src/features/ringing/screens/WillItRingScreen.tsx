import { Screen } from "../../../components/Screen";

export function WillItRingScreen() {
  return (
    <Screen title="WillItRing" testID="unbuilt">
      {null}
    </Screen>
  );
}
