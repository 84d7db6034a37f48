import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../../components/AddButton";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useSelector } from "../../../hooks/useSelector";
import { AlarmList } from "../components/AlarmList";
import { useRefusalToast } from "../hooks/useRefusalToast";
import { selectSortedAlarmIds } from "../services/order";

export function AlarmsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAlarms = useSelector(
    (state) => selectSortedAlarmIds(state).length > 0,
  );
  const hasStorageError = useSelector(({ live }) => live.storage === "unread");
  useRefusalToast();
  const addButtonProps = {
    label: t("alarms.add"),
    onPress: () => navigation.navigate("AlarmEdit"),
    testID: "add-alarm",
  };

  return (
    <Screen
      title={t("common.tabs.Alarms")}
      scroll={false}
      actions={
        <IconButton
          icon="bell-check-outline"
          label={t("ringing.check.title")}
          onPress={() => navigation.navigate("WillItRing")}
          testID="alarms-will-it-ring"
        />
      }
      testID="alarms-screen"
    >
      <AlarmList
        emptyState={
          hasStorageError ? null : (
            <EmptyState
              icon="alarm"
              title={t("alarms.empty.title")}
              body={t("alarms.empty.body")}
            >
              <Button {...addButtonProps} kind="main" icon="plus" />
            </EmptyState>
          )
        }
      />
      {hasAlarms && <AddButton {...addButtonProps} />}
    </Screen>
  );
}
