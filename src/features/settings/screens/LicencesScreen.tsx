import { Screen } from "../../../components/Screen";

export function LicencesScreen() {
  return (
    <Screen title="Licences" testID="unbuilt">
      {null}
    </Screen>
  );
}
