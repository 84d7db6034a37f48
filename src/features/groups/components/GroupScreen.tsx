import { StackActions, useNavigation } from "@react-navigation/native";
import type { Group } from "@social-clock/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { useSelector } from "../../../hooks/useSelector";

export const backToGroups = StackActions.popTo("Tabs", { screen: "Groups" });

interface GroupScreenProps {
  groupId: string;
  /** The group's name unless given. */
  title?: string;
  actions?: ReactNode;
  testID: string;
  children(group: Group): ReactNode;
}

/** The frame of a screen about one group, which may be lost while it is open. */
export function GroupScreen({
  groupId,
  title,
  children,
  ...screen
}: GroupScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useSelector((state) => state.groups[groupId]?.group);

  return group ? (
    <Screen {...screen} title={title ?? group.name} scroll={false}>
      {children(group)}
    </Screen>
  ) : (
    <Screen title={t("groups.group")} testID="group-gone">
      <EmptyState
        icon="account-off-outline"
        title={t("groups.gone.title")}
        body={t("groups.gone.body")}
      >
        <Button
          kind="tonal"
          label={t("groups.gone.back")}
          onPress={() => navigation.dispatch(backToGroups)}
          testID="back-to-groups"
        />
      </EmptyState>
    </Screen>
  );
}
