import { useNavigation } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { useCallback, useEffect, useState } from "react";
import { type Resolver, useForm } from "react-hook-form";

import { ExplainedFailure } from "../../../core/failure";
import { createFormResolver } from "../../../hooks/createFormResolver";
import { useCore } from "../../../hooks/useCore";
import { useConfirm, useTask, useToast } from "../../../hooks/useFeedback";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSelector } from "../../../hooks/useSelector";
import { useSubmit } from "../../../hooks/useSubmit";
import type { StackRoutes } from "../../../models/routes";
import { saveAlarm } from "../services/alarms";
import {
  buildAlarmFields,
  convertToDraft,
  createDraft,
  Draft,
  type DraftOptions,
  hasEditConflict,
} from "../services/draft";
import { getAlarmStatus } from "../services/status";
import { useAlarmToasts } from "./useAlarmToasts";
import { useFormatContext } from "./useFormatContext";

/** The props of a component that edits some fields of the form. */
export interface DraftFieldProps {
  draft: DraftOptions;
  onChange(changes: Partial<DraftOptions>): void;
  disabled: boolean;
}

export function useAlarmForm({
  alarmId,
  groupId,
}: StackRoutes["AlarmEdit"] = {}) {
  const core = useCore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatContext = useFormatContext();
  const { t, now } = formatContext;
  const { showNextRing, deleteWithUndo } = useAlarmToasts(formatContext);

  const status = useSelector((state) =>
    alarmId ? getAlarmStatus(state, alarmId, now) : null,
  );
  const alarm = status?.alarm;
  const isMissing = Boolean(alarmId) && !alarm;
  const isReadOnly = status?.isEditable === false;
  const [openedAlarm, setOpenedAlarm] = useState(alarm);
  const hasConflict = Boolean(
    openedAlarm && alarm && hasEditConflict(openedAlarm, alarm),
  );

  const form = useForm<Draft>({
    // The form holds parsed values, so the schema's optional inputs are always present.
    resolver: createFormResolver(Draft) as Resolver<Draft>,
    defaultValues: openedAlarm
      ? convertToDraft(openedAlarm)
      : createDraft(core.store.get(), groupId),
    mode: "onChange",
  });
  const draft = form.watch();
  const preview = useSelector((state) =>
    buildAlarmFields(state, draft, alarm, now),
  );
  const isEdited = !equal(draft, form.formState.defaultValues);
  const releaseLeaveGuard = useLeaveGuard(isEdited && !isMissing);

  const { setValue, clearErrors } = form;
  const updateDraft = useCallback(
    (changes: Partial<DraftOptions>) => {
      for (const [name, value] of Object.entries(changes))
        setValue(name as keyof Draft, value);
      clearErrors("root");
    },
    [setValue, clearErrors],
  );

  const reloadAlarm = useCallback(() => {
    if (!alarm) return;
    setOpenedAlarm(alarm);
    form.reset(convertToDraft(alarm));
  }, [alarm, form]);

  // An unedited form has nothing to lose, so it follows other members' edits.
  useEffect(() => {
    if (hasConflict && !isEdited) reloadAlarm();
  }, [hasConflict, isEdited, reloadAlarm]);

  // Edit rights were revoked during editing. The disabled fields must show the stored values.
  useEffect(() => {
    if (!isReadOnly || !isEdited) return;
    reloadAlarm();
    showToast({ text: t("common.failure.forbidden") });
  }, [isReadOnly, isEdited, reloadAlarm, showToast, t]);

  function closeEditor() {
    releaseLeaveGuard();
    navigation.goBack();
  }

  function confirmLeavingGroup() {
    return confirm({
      title: t("alarms.edit.leaveGroup.title", { group: status?.groupName }),
      body: t("alarms.edit.leaveGroup.body"),
      confirm: t("alarms.edit.leaveGroup.confirm"),
      destructive: true,
    });
  }

  const saving = useSubmit(form, async (values) => {
    if (hasConflict) throw new ExplainedFailure(t("alarms.failure.conflict"));
    const isLeavingGroup = alarm?.groupId && alarm.groupId !== values.groupId;
    if (isLeavingGroup && !(await confirmLeavingGroup())) return;
    // `alarm`, unlike `openedAlarm`, includes the skips and pauses saved while the editor was open.
    showNextRing(await saveAlarm(core, values, alarm));
    closeEditor();
  });
  const deletion = useTask();
  // The user's own save or deletion changes `alarm` just before the editor closes.
  const isBusy = saving.busy || deletion.busy;

  return {
    control: form.control,
    draft,
    /** The fields that saving would store. */
    preview,
    /** Null for a new or deleted alarm. */
    status,
    failure: saving.failure,
    isSaving: saving.busy,
    isReadOnly,
    isDeleted: isMissing && !isBusy,
    hasConflict: hasConflict && isEdited && !isBusy,
    submitForm: saving.submit,
    updateDraft,
    reloadAlarm,
    deleteAlarm: () =>
      deletion.run(async () => {
        if (alarm) await deleteWithUndo(alarm);
        closeEditor();
      }),
  };
}
