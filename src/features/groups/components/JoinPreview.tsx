import { DisplayName, limits, wallTimeOf } from "@social-clock/contract";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import * as v from "valibot";

import { Button } from "../../../components/Button";
import { FailureText } from "../../../components/FailureText";
import { QuietText } from "../../../components/QuietText";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionedList } from "../../../components/SectionedList";
import { TextField } from "../../../components/TextField";
import { createFormResolver } from "../../../hooks/createFormResolver";
import { useCore } from "../../../hooks/useCore";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSubmit } from "../../../hooks/useSubmit";
import type { QuietHours } from "../../../models/QuietHours";
import { limitedFontScale } from "../../../theme/fonts";
import { spacing } from "../../../theme/spacing";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeAlarm } from "../../alarms/services/alarmText";
import { useMyName } from "../hooks/useMyName";
import { type Invitation, joinGroup } from "../services/membership";
import { OfferedAlarm } from "./OfferedAlarm";
import { QuietHoursSection } from "./QuietHoursSection";
import { WhatTheySee } from "./WhatTheySee";

const JoinForm = v.object({ myName: DisplayName });

interface JoinPreviewProps {
  invitation: Invitation;
  onJoined(): void;
}

export function JoinPreview({ invitation, onJoined }: JoinPreviewProps) {
  const { t } = useTranslation();
  const core = useCore();
  const formatContext = useFormatContext();
  const myName = useMyName();
  const [optOut, setOptOut] = useState<string[]>([]);
  const [quietHours, setQuietHours] = useState<QuietHours | null>(null);
  const form = useForm({
    defaultValues: { myName: myName.known },
    resolver: createFormResolver(JoinForm),
  });
  const release = useLeaveGuard(
    form.formState.isDirty || optOut.length > 0 || quietHours !== null,
  );
  const { busy, failure, submit } = useSubmit(form, async (values) => {
    await myName.save(values.myName);
    await joinGroup(core, invitation, { optOut, quietHours });
    release();
    onJoined();
  });

  const isFull = invitation.memberCount >= limits.membersPerGroup;
  const alarms = invitation.alarms
    .map((alarm) => ({
      alarm,
      description: describeAlarm(formatContext, alarm),
    }))
    .sort((a, b) =>
      wallTimeOf(a.description.time) < wallTimeOf(b.description.time) ? -1 : 1,
    )
    .map((offer) => {
      const { id } = offer.alarm;
      const otherIds = optOut.filter((otherId) => otherId !== id);
      return (
        <OfferedAlarm
          key={id}
          {...offer}
          checked={!optOut.includes(id)}
          onChange={(rings) => setOptOut(rings ? otherIds : [...otherIds, id])}
        />
      );
    });

  return (
    <Screen
      title={t("groups.join.title")}
      scroll={false}
      testID="join-preview"
      footer={
        <>
          <FailureText>
            {failure ??
              (isFull ? t("common.refusal.group_full", limits) : undefined)}
          </FailureText>
          <Button
            kind="main"
            label={t("groups.join.confirm")}
            busy={busy}
            onPress={submit}
            testID="join-confirm"
          />
        </>
      }
    >
      <SectionedList
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.name}>
              <Text
                variant="titleLarge"
                maxFontSizeMultiplier={limitedFontScale}
                testID="group-title"
              >
                {invitation.name}
              </Text>
              <QuietText>
                {t("groups.memberCount", { count: invitation.memberCount })}
              </QuietText>
            </View>
            {!myName.known && (
              <TextField {...myName.field} control={form.control} />
            )}
          </View>
        }
        sections={[
          {
            key: "alarms",
            title: t("groups.join.alarms"),
            note: alarms.length > 0 ? t("groups.join.alarmsNote") : undefined,
            rows:
              alarms.length > 0
                ? alarms
                : [
                    <Row
                      key="none"
                      icon="alarm-off"
                      title={t("groups.noAlarms")}
                    />,
                  ],
          },
          {
            key: "quiet",
            apart: true,
            rows: [
              <QuietHoursSection
                key="hours"
                value={quietHours}
                onChange={setQuietHours}
              />,
            ],
          },
          { key: "seen", apart: true, rows: [<WhatTheySee key="seen" />] },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.base },
  name: { marginHorizontal: spacing.xs },
});
