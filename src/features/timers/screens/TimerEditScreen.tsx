import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { limits } from "@social-clock/contract";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { IconButton } from "../../../components/IconButton";
import { SwitchRow } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { TextField } from "../../../components/TextField";
import { useCore } from "../../../hooks/useCore";
import type { ScreenProps } from "../../../models/routes";
import { GroupRow } from "../../groups/components/GroupRow";
import { SoundRow } from "../../sounds/components/SoundRow";
import { TimerLengths } from "../components/TimerLengths";
import { useTimerForm } from "../hooks/useTimerForm";

export function TimerEditScreen({ route }: ScreenProps<"TimerEdit">) {
  const { t } = useTranslation();
  const { os } = useCore().services.device;
  const { control, opened, readOnly, busy, recheck, save, remove } =
    useTimerForm(route.params);
  const sound = useController({ control, name: "soundId" }).field;
  const vibrate = useController({ control, name: "vibrate" }).field;
  const group = useController({ control, name: "groupId" }).field;
  const copying = opened && opened.groupId !== group.value;

  return (
    <Screen
      title={t(opened ? "timers.edit.title" : "timers.edit.newTitle")}
      testID="timer-edit"
      actions={
        opened &&
        !readOnly && (
          <IconButton
            icon="delete-outline"
            label={t("common.delete")}
            onPress={remove}
            testID="timer-delete"
          />
        )
      }
      footer={
        !readOnly && (
          <Button
            kind="main"
            label={t(copying ? "timers.edit.saveCopy" : "common.save")}
            busy={busy}
            onPress={save}
            testID="timer-save"
          />
        )
      }
    >
      {readOnly && (
        <Callout icon="lock-outline" title={t("timers.edit.readOnly")} />
      )}
      <TimerLengths control={control} onChanged={recheck} disabled={readOnly} />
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
