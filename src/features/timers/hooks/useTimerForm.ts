import { valibotResolver } from "@hookform/resolvers/valibot";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { mayEditIn, presetsOf } from "../../../core/sync/view";
import { useCore } from "../../../hooks/useCore";
import { useTask, useToast } from "../../../hooks/useFeedback";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSelector } from "../../../hooks/useSelector";
import type { StackRoutes } from "../../../models/routes";
import { defaultSound } from "../../../models/Sound";
import { deletePreset, savePreset } from "../services/presets";
import {
  type ParsedTimer,
  TimerForm,
  type TypedTimer,
  typedTimer,
} from "../services/timerForm";

export function useTimerForm({
  presetId,
  groupId,
}: StackRoutes["TimerEdit"] = {}) {
  const { t } = useTranslation();
  const core = useCore();
  const navigation = useNavigation();
  const toast = useToast();
  const { busy, run } = useTask();
  const [opened] = useState(() =>
    presetId ? presetsOf(core.store.get())[presetId] : undefined,
  );
  const readOnly = useSelector(
    (state) => !mayEditIn(state, opened?.groupId ?? null),
  );
  const vibrate = useSelector((state) => state.settings.defaultVibrate);

  const { control, handleSubmit, formState, trigger } = useForm<
    TypedTimer,
    unknown,
    ParsedTimer
  >({
    resolver: valibotResolver(TimerForm),
    defaultValues: typedTimer(
      opened ?? {
        label: "",
        durationSec: 0,
        rounds: null,
        soundId: defaultSound,
        vibrate,
        groupId: groupId ?? null,
      },
    ),
  });
  const release = useLeaveGuard(formState.isDirty);
  const { isSubmitted } = formState;

  function leave() {
    release();
    navigation.goBack();
  }

  return {
    control,
    opened,
    readOnly,
    busy,
    /** The lengths are judged together, so a change to one can mend another's error. */
    recheck: () => isSubmitted && trigger(),
    save: handleSubmit((timer) =>
      run(async () => {
        await savePreset(core, timer, opened);
        leave();
      }),
    ),
    remove: () =>
      run(async () => {
        if (!opened) return;
        toast({
          text: t("timers.deleted"),
          undo: await deletePreset(core, opened),
        });
        leave();
      }),
  };
}
