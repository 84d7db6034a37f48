import { useNavigation } from "@react-navigation/native";
import type { Group } from "@social-clock/contract";
import { useTranslation } from "react-i18next";

import { PullToRefresh } from "../../../components/PullToRefresh";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { SectionedList } from "../../../components/SectionedList";
import { mayEditIn } from "../../../core/sync/view";
import { useSelector } from "../../../hooks/useSelector";
import { AlarmRow } from "../../alarms/components/AlarmRow";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeInstant } from "../../alarms/services/alarmText";
import { sortByNextRing } from "../../alarms/services/order";
import { CountdownCard } from "../../timers/components/CountdownCard";
import { PresetRow } from "../../timers/components/PresetRow";
import { useCountdownIds } from "../../timers/hooks/useCountdownIds";
import { selectPresetIds } from "../../timers/services/presets";
import {
  membersOf,
  recentActivity,
  sharedAlarmsOf,
} from "../services/overview";
import { ActivityRow } from "./ActivityRow";
import { GroupSummary } from "./GroupSummary";
import { MemberRow } from "./MemberRow";

export function GroupContents({ group }: { group: Group }) {
  const groupId = group.id;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formatContext = useFormatContext();
  const countdownIds = useCountdownIds(groupId);
  const { mayEdit, members, alarmIds, presetIds, events, soundCount } =
    useSelector((state) => ({
      mayEdit: mayEditIn(state, groupId),
      members: membersOf(state, groupId),
      alarmIds: sortByNextRing(state, sharedAlarmsOf(state, groupId)),
      presetIds: selectPresetIds(state, groupId),
      events: recentActivity(state, groupId).slice(0, 3),
      soundCount: Object.keys(state.groups[groupId]?.sounds ?? {}).length,
    }));

  const addAlarm = mayEdit ? (
    <Row
      icon="alarm-plus"
      title={t("groups.detail.addAlarm")}
      onPress={() => navigate("AlarmEdit", { groupId })}
      testID="group-add-alarm"
    />
  ) : (
    alarmIds.length === 0 && (
      <Row
        icon="alarm-off"
        title={t("groups.noAlarms")}
        description={t("groups.detail.adminsAdd")}
      />
    )
  );

  return (
    <SectionedList
      refreshControl={<PullToRefresh />}
      testID="group-contents"
      sections={[
        {
          key: "summary",
          rows: [
            <GroupSummary key="summary" group={group} members={members} />,
          ],
        },
        {
          key: "countdowns",
          title: t("groups.detail.countdowns"),
          apart: true,
          rows: countdownIds.map((id) => (
            <CountdownCard key={id} id={id} inGroup />
          )),
        },
        {
          key: "alarms",
          title: t("common.tabs.Alarms"),
          apart: true,
          rows: [
            ...alarmIds.map((id) => <AlarmRow key={id} alarmId={id} inGroup />),
            addAlarm && <Section key="add">{addAlarm}</Section>,
          ],
        },
        {
          key: "timers",
          title: t("common.tabs.Timers"),
          rows: [
            ...presetIds.map((id) => <PresetRow key={id} id={id} inGroup />),
            mayEdit && (
              <Row
                key="add"
                icon="timer-plus-outline"
                title={t("groups.detail.addTimer")}
                onPress={() => navigate("TimerEdit", { groupId })}
                testID="group-add-timer"
              />
            ),
          ],
        },
        {
          key: "sounds",
          title: t("sounds.title"),
          rows: [
            <Row
              key="open"
              icon="music-note-outline"
              title={t("groups.detail.sounds")}
              description={
                soundCount > 0
                  ? t("groups.detail.soundCount", { count: soundCount })
                  : t("groups.detail.noSounds")
              }
              onPress={() => navigate("Sounds", { groupId })}
              testID="group-sounds"
            />,
          ],
        },
        {
          key: "activity",
          title: t("groups.activity.title"),
          rows: [
            ...events.map((event) => (
              <ActivityRow
                key={event.id}
                event={event}
                when={describeInstant(formatContext, event.at)}
              />
            )),
            <Row
              key="all"
              icon="history"
              title={t("groups.activity.all")}
              onPress={() => navigate("Activity", { groupId })}
              testID="group-activity"
            />,
          ],
        },
        {
          key: "members",
          title: t("groups.members"),
          rows: members.map((member) => (
            <MemberRow key={member.id} group={group} member={member} />
          )),
        },
      ]}
    />
  );
}
