import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useCore } from "../../../hooks/useCore";
import { useToast } from "../../../hooks/useFeedback";
import { getAddedNotices, getFormatContext } from "../services/noticeAlerts";
import { describeNotice } from "../services/notices";

/** For the Alarms screen: shows each new refusal as a toast, unless that screen is focused and lists it. */
export function useRefusalToast(): void {
  const core = useCore();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(
    () =>
      core.store.subscribe((state, previous) => {
        const refusal = getAddedNotices(state, previous).find(
          (notice) => notice.type === "refused",
        );
        if (!refusal) return;
        if (refusal.subject === "alarm" && navigation.isFocused()) return;
        const { title, body } = describeNotice(
          getFormatContext(core),
          refusal,
          null,
        );
        showToast({ text: `${title}\n${body}` });
      }),
    [core, navigation, showToast],
  );
}
