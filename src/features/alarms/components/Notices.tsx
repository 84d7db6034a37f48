import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { MemberAvatar } from "../../../components/MemberAvatar";
import { useCore } from "../../../hooks/useCore";
import { useConfirm, useTask } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import type { Notice } from "../../../models/Notice";
import { useAlarmToasts } from "../hooks/useAlarmToasts";
import { useFormatContext } from "../hooks/useFormatContext";
import {
  closeNotices,
  describeNotice,
  keepAsPersonalAlarm,
  selectNoticeMember,
  selectNotices,
} from "../services/notices";

const initialCount = 3;
const pageSize = 10;

function NoticeCard({ notice }: { notice: Notice }) {
  const core = useCore();
  const navigation = useNavigation();
  const formatContext = useFormatContext();
  const { showNextRing } = useAlarmToasts(formatContext);
  const { run } = useTask();
  const member = useSelector((state) => selectNoticeMember(state, notice));
  const content = describeNotice(formatContext, notice, member);
  const { t } = formatContext;

  return (
    <Callout
      {...content}
      icon={member ? <MemberAvatar member={member} /> : content.icon}
      testID={`notice-${notice.type}`}
    >
      {notice.type === "alarmLost" && (
        <Button
          label={t("alarms.notice.lost.keep")}
          onPress={() =>
            run(async () =>
              showNextRing(await keepAsPersonalAlarm(core, notice)),
            )
          }
          testID="notice-keep"
        />
      )}
      {notice.type === "missed" && (
        <Button
          label={t("alarms.notice.why")}
          onPress={() => navigation.navigate("WillItRing")}
          testID="notice-why"
        />
      )}
      <Button
        label={t("common.close")}
        spokenLabel={t("alarms.notice.close", { title: content.title })}
        onPress={() => closeNotices(core, [notice])}
        testID="notice-close"
      />
    </Callout>
  );
}

/** The notices about `subject`, paginated because a deleted group produces one for each of up to 200 alarms. */
export function Notices({ subject }: { subject: "alarm" | "timer" }) {
  const { t } = useTranslation();
  const core = useCore();
  const notices = useSelector((state) => selectNotices(state, subject));
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const confirm = useConfirm();

  async function closeAllNotices() {
    const isConfirmed = await confirm({
      title: t("alarms.notice.confirmCloseAll.title", {
        total: notices.length,
      }),
      body: t("alarms.notice.confirmCloseAll.body"),
      confirm: t("alarms.notice.closeAll"),
    });
    if (isConfirmed) closeNotices(core, notices);
  }

  return (
    <>
      {notices.slice(0, visibleCount).map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {notices.length > visibleCount && (
        <View style={styles.more}>
          <Button
            label={t("alarms.notice.more", {
              others: notices.length - visibleCount,
            })}
            onPress={() => setVisibleCount(visibleCount + pageSize)}
            testID="notices-more"
          />
          <Button
            label={t("alarms.notice.closeAll")}
            onPress={closeAllNotices}
            testID="notices-close"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
