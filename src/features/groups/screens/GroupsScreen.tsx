import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AddButton } from "../../../components/AddButton";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { PullToRefresh } from "../../../components/PullToRefresh";
import { RefreshButton } from "../../../components/RefreshButton";
import { Screen } from "../../../components/Screen";
import { SectionedList } from "../../../components/SectionedList";
import { useSelector } from "../../../hooks/useSelector";
import { floatingClearance } from "../../../theme/spacing";
import { GroupCard } from "../components/GroupCard";
import { myGroups } from "../services/overview";

export function GroupsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useSelector(myGroups);
  const create = {
    label: t("groups.create.title"),
    onPress: () => navigation.navigate("GroupCreate"),
    testID: "create-group",
  };
  const join = {
    label: t("groups.join.byCode"),
    icon: "ticket-outline",
    onPress: () => navigation.navigate("Join"),
    testID: "join-by-code",
  };

  return (
    <Screen
      title={t("common.tabs.Groups")}
      scroll={groups.length === 0}
      actions={groups.length > 0 && <RefreshButton />}
      testID="groups"
    >
      {groups.length === 0 ? (
        <EmptyState
          icon="account-group-outline"
          title={t("groups.list.emptyTitle")}
          body={t("groups.list.emptyBody")}
        >
          <Button {...create} kind="main" icon="plus" />
          <Button {...join} kind="tonal" />
        </EmptyState>
      ) : (
        <>
          <SectionedList
            refreshControl={<PullToRefresh />}
            sections={[
              {
                key: "groups",
                apart: true,
                rows: groups.map((group) => (
                  <GroupCard key={group.id} group={group} />
                )),
              },
            ]}
            ListFooterComponent={
              <Button {...join} kind="tonal" style={styles.join} />
            }
            contentContainerStyle={styles.list}
          />
          <AddButton {...create} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: floatingClearance },
  join: { alignSelf: "center" },
});
