import { useSetAtom } from "jotai";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Modal, Portal, Text } from "react-native-paper";

import { openDialogCountAtom } from "../atoms/feedbackAtoms";
import { useConfirmDiscard } from "../hooks/useConfirmDiscard";
import { limitedFontScale } from "../theme/fonts";
import { spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { Button } from "./Button";

interface DialogProps {
  title: string;
  onClose(): void;
  /** If true, a tap on the backdrop or the system's back action asks before it calls `onClose`. */
  isEdited?: boolean;
  /** "Cancel" unless given. */
  closeLabel?: string;
  /** After the button that closes it. */
  actions?: ReactNode;
  /** "rows" reach the edges; a "list" also does its own scrolling. */
  holds?: "text" | "rows" | "list";
  testID: string;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  isEdited,
  closeLabel,
  actions,
  holds = "text",
  testID,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const confirmDiscard = useConfirmDiscard();
  const setOpenDialogCount = useSetAtom(openDialogCountAtom);

  useEffect(() => {
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, [setOpenDialogCount]);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  // A layout effect runs before the Portal mounts `children`, so their `autoFocus` still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  async function handleDismiss() {
    if (!isEdited || (await confirmDiscard())) onClose();
  }

  const heading = (
    <Text
      role="heading"
      variant="titleLarge"
      maxFontSizeMultiplier={limitedFontScale}
      style={styles.title}
      testID="dialog-title"
    >
      {title}
    </Text>
  );

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={handleDismiss}
            overlayAccessibilityLabel={t("common.closeDialog")}
            contentContainerStyle={[
              styles.sheet,
              { backgroundColor: colors.surface },
            ]}
          >
            <View
              role="dialog"
              aria-label={title}
              style={styles.shrink}
              testID={testID}
            >
              {holds === "list" ? (
                <>
                  {heading}
                  {children}
                </>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled">
                  {heading}
                  <View style={holds === "text" && styles.text}>
                    {children}
                  </View>
                </ScrollView>
              )}
              <View style={styles.actions}>
                <Button
                  label={closeLabel ?? t("common.cancel")}
                  onPress={onClose}
                  testID={`${testID}-close`}
                />
                {actions}
              </View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  sheet: {
    width: "90%",
    maxWidth: 480,
    maxHeight: "90%",
    alignSelf: "center",
    borderRadius: 28,
  },
  title: { margin: spacing.lg, marginBottom: spacing.md },
  text: { gap: spacing.md, paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.base,
  },
});
