import { limits } from "@social-clock/contract";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { FailureText } from "../../../components/FailureText";
import { IconButton } from "../../../components/IconButton";
import { SwitchRow } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { TextField } from "../../../components/TextField";
import { useCore } from "../../../hooks/useCore";
import type { ScreenProps } from "../../../models/routes";
import { GroupRow } from "../../groups/components/GroupRow";
import { SoundRow } from "../../sounds/components/SoundRow";
import { TimerDurations } from "../components/TimerDurations";
import { useTimerForm } from "../hooks/useTimerForm";

export function TimerEditScreen({ route }: ScreenProps<"TimerEdit">) {
  const { t } = useTranslation();
  const { os } = useCore().services.device;
  const {
    control,
    original,
    readOnly,
    isSaving,
    failure,
    revalidate,
    saveTimer,
    removeTimer,
  } = useTimerForm(route.params);
  const sound = useController({ control, name: "soundId" }).field;
  const vibrate = useController({ control, name: "vibrate" }).field;
  const group = useController({ control, name: "groupId" }).field;
  const copying = original && original.groupId !== group.value;

  return (
    <Screen
      title={t(original ? "timers.edit.title" : "timers.edit.newTitle")}
      testID="timer-edit"
      actions={
        original &&
        !readOnly && (
          <IconButton
            icon="delete-outline"
            label={t("common.delete")}
            onPress={removeTimer}
            testID="timer-delete"
          />
        )
      }
      footer={
        !readOnly && (
          <>
            <FailureText>{failure}</FailureText>
            <Button
              kind="main"
              label={t(copying ? "timers.edit.saveCopy" : "common.save")}
              busy={isSaving}
              onPress={saveTimer}
              testID="timer-save"
            />
          </>
        )
      }
    >
      {readOnly && (
        <Callout icon="lock-outline" title={t("timers.edit.readOnly")} />
      )}
      <TimerDurations
        control={control}
        onChanged={revalidate}
        disabled={readOnly}
      />
      <TextField
        control={control}
        name="label"
        label={t("timers.edit.label")}
        limit={limits.labelLength}
        returnKeyType="done"
        readOnly={readOnly}
        testID="timer-label"
      />
      <Section note={copying ? t("timers.edit.copyNote") : undefined}>
        <SoundRow
          value={sound.value}
          onChange={sound.onChange}
          groupId={group.value}
          disabled={readOnly}
        />
        <SwitchRow
          title={t("timers.edit.vibrate")}
          description={os === "ios" ? t("settings.ios.vibration") : undefined}
          icon="vibrate"
          checked={vibrate.value}
          onChange={vibrate.onChange}
          disabled={readOnly}
          testID="timer-vibrate"
        />
        <GroupRow
          value={group.value}
          onChange={group.onChange}
          disabled={readOnly}
        />
      </Section>
    </Screen>
  );
}
