import { limits } from "@social-clock/contract";
import isEqual from "fast-deep-equal";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { FailureText } from "../../../components/FailureText";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import type { ScreenProps } from "../../../models/routes";
import { AlarmNotFound } from "../components/AlarmNotFound";
import { ExceptionSection } from "../components/editor/ExceptionSection";
import { GroupSection } from "../components/editor/GroupSection";
import { MemberTimes } from "../components/editor/MemberTimes";
import { MoreOptions } from "../components/editor/MoreOptions";
import { SoundSection } from "../components/editor/SoundSection";
import { TimeCard } from "../components/editor/TimeCard";
import { WeekdaySelector } from "../components/editor/WeekdaySelector";
import { type DraftFieldProps, useAlarmForm } from "../hooks/useAlarmForm";
import type { Draft, DraftOptions } from "../services/draft";
import type { AlarmStatus } from "../services/status";

function omitLabel({ label: _label, ...options }: Draft): DraftOptions {
  return options;
}

interface OptionSectionsProps extends DraftFieldProps {
  status: AlarmStatus | null;
}

/** Compared by value, so that neither a key in the label nor a step of saving renders these sections. */
const OptionSections = memo(function OptionSectionList({
  status,
  ...fieldProps
}: OptionSectionsProps) {
  return (
    <>
      <SoundSection {...fieldProps} />
      <GroupSection {...fieldProps} />
      <MoreOptions {...fieldProps} />
      {status && <ExceptionSection status={status} />}
    </>
  );
}, isEqual);

const MemoizedWeekdaySelector = memo(WeekdaySelector, isEqual);
const MemoizedTextField = memo(TextField<Draft, Draft>);

function AlarmEditor({ route }: ScreenProps<"AlarmEdit">) {
  const { t } = useTranslation();
  const form = useAlarmForm(route.params);
  const { draft, preview, status, isReadOnly } = form;
  const fieldProps = {
    draft: omitLabel(draft),
    onChange: form.updateDraft,
    disabled: isReadOnly,
  };
  const title = t(
    route.params?.alarmId ? "alarms.edit.title" : "alarms.edit.newTitle",
  );
  if (form.isDeleted) return <AlarmNotFound title={title} />;

  return (
    <Screen
      title={isReadOnly ? t("alarms.edit.readOnlyTitle") : title}
      testID="alarm-edit"
      actions={
        status?.isEditable && (
          <IconButton
            icon="delete-outline"
            label={t("common.delete")}
            onPress={form.deleteAlarm}
            testID="alarm-delete"
          />
        )
      }
      footer={
        !isReadOnly && (
          <>
            <FailureText>{form.failure}</FailureText>
            <Button
              kind="main"
              label={t("common.save")}
              busy={form.isSaving}
              onPress={form.submitForm}
              testID="alarm-save"
            />
          </>
        )
      }
    >
      {isReadOnly && (
        <Callout
          icon="lock-outline"
          title={t("alarms.edit.readOnly.title")}
          body={t("alarms.edit.readOnly.body")}
          testID="alarm-read-only"
        />
      )}
      {form.hasConflict && (
        <Callout
          tone="warning"
          icon="account-edit-outline"
          title={t("alarms.edit.conflict.title")}
          body={t("alarms.edit.conflict.body")}
          testID="alarm-conflict"
        >
          <Button
            label={t("alarms.edit.conflict.action")}
            onPress={form.reloadAlarm}
            testID="alarm-reload"
          />
        </Callout>
      )}
      <TimeCard {...fieldProps} draft={preview} alarm={status?.alarm} />
      {!draft.date && !draft.rotation && (
        <MemoizedWeekdaySelector {...fieldProps} />
      )}
      <MemoizedTextField
        control={form.control}
        name="label"
        label={t("alarms.edit.label")}
        limit={limits.labelLength}
        returnKeyType="done"
        editable={!isReadOnly}
        aria-disabled={isReadOnly}
        testID="alarm-label"
      />
      <OptionSections {...fieldProps} status={status} />
      {draft.groupId && <MemberTimes alarm={preview} groupId={draft.groupId} />}
    </Screen>
  );
}

/** Navigating to the open editor only replaces its params, so `key` resets the form for another alarm. */
export function AlarmEditScreen(props: ScreenProps<"AlarmEdit">) {
  return <AlarmEditor key={props.route.params?.alarmId} {...props} />;
}
