import { useNavigation } from "@react-navigation/native";
import type { Group } from "@social-clock/contract";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { SectionedList } from "../../../components/SectionedList";
import { TaskRow } from "../../../components/TaskRow";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import type { ScreenProps } from "../../../models/routes";
import { backToGroups, GroupScreen } from "../components/GroupScreen";
import { MemberRow } from "../components/MemberRow";
import { OwnerRows } from "../components/OwnerRows";
import { QuietHoursSection } from "../components/QuietHoursSection";
import { setQuietHours } from "../services/membership";
import { membersOf } from "../services/overview";

function GroupSettings({ group }: { group: Group }) {
  const groupId = group.id;
  const { t } = useTranslation();
  const core = useCore();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const owner = useSelector((state) => state.profile?.id === group.ownerId);
  const members = useSelector((state) => membersOf(state, groupId));
  const quietHours = useSelector((state) => state.quietHours[groupId] ?? null);
  const exit = owner ? "deleteGroup" : "leaveGroup";

  async function go() {
    await core.sync.call(exit, { groupId });
    if (navigation.isFocused()) navigation.dispatch(backToGroups);
  }

  return (
    <SectionedList
      testID="group-settings-list"
      sections={[
        {
          key: "group",
          note: owner ? undefined : t("groups.settings.ownerOnly"),
          rows: [
            owner ? (
              <OwnerRows key="owner" group={group} />
            ) : (
              <Row
                key="policy"
                icon="pencil-lock-outline"
                title={t("groups.policy.title")}
                description={t(`groups.policy.${group.editPolicy}`)}
              />
            ),
          ],
        },
        {
          key: "mine",
          title: t("groups.settings.mine"),
          apart: true,
          rows: [
            <QuietHoursSection
              key="hours"
              value={quietHours}
              onChange={(hours) =>
                attempt(() => setQuietHours(core, groupId, hours))
              }
            />,
          ],
        },
        owner &&
          members.length > 1 && {
            key: "members",
            title: t("groups.members"),
            note: t("groups.settings.membersNote"),
            rows: members.map((member) => (
              <MemberRow key={member.id} group={group} member={member} />
            )),
          },
        {
          key: "exit",
          rows: [
            <TaskRow
              key={exit}
              danger
              icon={owner ? "delete-outline" : "logout"}
              title={t(`groups.settings.${exit}.title`)}
              question={{
                title: t(`groups.settings.${exit}.question`, {
                  name: group.name,
                }),
                body: t(`groups.settings.${exit}.body`),
                confirm: t(`groups.settings.${exit}.title`),
                destructive: true,
              }}
              task={go}
              testID={owner ? "delete-group" : "leave-group"}
            />,
          ],
        },
      ]}
    />
  );
}

export function GroupSettingsScreen({ route }: ScreenProps<"GroupSettings">) {
  const { t } = useTranslation();
  return (
    <GroupScreen
      groupId={route.params.groupId}
      title={t("groups.settings.title")}
      testID="group-settings"
    >
      {(group) => <GroupSettings group={group} />}
    </GroupScreen>
  );
}
