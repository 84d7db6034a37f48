import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmDiscard } from "./useConfirmDiscard";

/** While `isEdited`, asks before the screen is removed. Call the returned function after saving, to leave without the question. */
export function useLeaveGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleased = useRef(false);

  usePreventRemove(isEdited, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
