import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { mayEditIn, presetsOf } from "../../../core/sync/view";
import { createFormResolver } from "../../../hooks/createFormResolver";
import { useCore } from "../../../hooks/useCore";
import { useTask, useToast } from "../../../hooks/useFeedback";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSelector } from "../../../hooks/useSelector";
import { useSubmit } from "../../../hooks/useSubmit";
import type { StackRoutes } from "../../../models/routes";
import { defaultSound } from "../../../models/Sound";
import { deletePreset, savePreset } from "../services/presets";
import {
  createFormValues,
  type ParsedTimer,
  TimerForm,
  type TimerFormValues,
} from "../services/timerForm";

export function useTimerForm({
  presetId,
  groupId,
}: StackRoutes["TimerEdit"] = {}) {
  const { t } = useTranslation();
  const core = useCore();
  const navigation = useNavigation();
  const toast = useToast();
  const deletion = useTask();
  const [original] = useState(() =>
    presetId ? presetsOf(core.store.get())[presetId] : undefined,
  );
  const readOnly = useSelector(
    (state) => !mayEditIn(state, original?.groupId ?? null),
  );
  const vibrate = useSelector((state) => state.settings.defaultVibrate);

  const form = useForm<TimerFormValues, unknown, ParsedTimer>({
    resolver: createFormResolver(TimerForm),
    // With the default "firstError", an invalid label would suppress the duration errors.
    criteriaMode: "all",
    defaultValues: createFormValues(
      original ?? {
        label: "",
        durationSec: 0,
        rounds: null,
        soundId: defaultSound,
        vibrate,
        groupId: groupId ?? null,
      },
    ),
  });
  const { control, formState, trigger } = form;
  const releaseLeaveGuard = useLeaveGuard(formState.isDirty);
  const { isSubmitted } = formState;

  function closeScreen() {
    releaseLeaveGuard();
    navigation.goBack();
  }

  const saving = useSubmit(form, async (timer) => {
    await savePreset(core, timer, original);
    closeScreen();
  });

  return {
    control,
    original,
    readOnly,
    isSaving: saving.busy,
    failure: saving.failure,
    /** The durations are validated together, so changing one can clear the error of another. */
    revalidate: () => isSubmitted && trigger(),
    saveTimer: saving.submit,
    removeTimer: () =>
      deletion.run(async () => {
        if (!original) return;
        toast({
          text: t("timers.deleted"),
          undo: await deletePreset(core, original),
        });
        closeScreen();
      }),
  };
}
