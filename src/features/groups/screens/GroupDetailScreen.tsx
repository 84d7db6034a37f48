import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { useCore } from "../../../hooks/useCore";
import { useOnScreen } from "../../../hooks/useOnScreen";
import type { ScreenProps } from "../../../models/routes";
import { GroupContents } from "../components/GroupContents";
import { GroupScreen } from "../components/GroupScreen";
import { clearGroupNews } from "../services/notifications";

export function GroupDetailScreen({
  route,
  navigation,
}: ScreenProps<"GroupDetail">) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const core = useCore();
  const onScreen = useOnScreen();

  // What was there on coming, or arrived before leaving, has been seen.
  useEffect(() => {
    if (!onScreen) return undefined;
    const clear = () => {
      core.work.track(clearGroupNews(core, groupId), "groups.notify");
    };
    clear();
    return clear;
  }, [core, groupId, onScreen]);

  return (
    <GroupScreen
      groupId={groupId}
      testID="group-detail"
      actions={
        <IconButton
          icon="account-cog-outline"
          label={t("groups.settings.title")}
          onPress={() => navigation.navigate("GroupSettings", { groupId })}
          testID="open-group-settings"
        />
      }
    >
      {(group) => <GroupContents key={group.id} group={group} />}
    </GroupScreen>
  );
}
