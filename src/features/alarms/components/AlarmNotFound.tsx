import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";

/** Replaces a screen whose alarm was deleted while the screen was open. */
export function AlarmNotFound({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title} testID="alarm-gone">
      <EmptyState
        icon="alarm-off"
        title={t("alarms.gone.title")}
        body={t("alarms.gone.body")}
      >
        <Button
          label={t("common.close")}
          kind="tonal"
          onPress={navigation.goBack}
          testID="alarm-gone-close"
        />
      </EmptyState>
    </Screen>
  );
}
