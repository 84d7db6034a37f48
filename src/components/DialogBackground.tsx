import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openDialogCountAtom } from "../atoms/feedbackAtoms";

/** Hides `children` from TalkBack while a dialog is open. Paper's Modal does this only for VoiceOver. */
export function DialogBackground({ children }: { children: ReactNode }) {
  const isCovered = useAtomValue(openDialogCountAtom) > 0;
  return (
    <View
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      // Without this, the change unflattens the view and reparents its native children.
      collapsable={false}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
