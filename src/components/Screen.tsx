import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { tabPaths } from "../models/routes";
import { limitedFontScale } from "../theme/fonts";
import { column, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { IconButton } from "./IconButton";
import { OfflineBanner } from "./OfflineBanner";

/** A longer title uses a smaller font, so that a 40-character group name fits on two lines at 320 dp. */
const maxShortTitleLength = 24;

function getTitleVariant(title: string, isTab: boolean) {
  if (isTab) return "headlineSmall";
  return title.length > maxShortTitleLength ? "titleMedium" : "titleLarge";
}

interface ScreenProps {
  title: string;
  testID: string;
  /** At the end of the app bar. */
  actions?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. A tab gets the settings cog, and any other screen a way back. */
export function Screen({
  title,
  testID,
  actions,
  scroll = true,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isTab = useRoute().name in tabPaths;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
  };

  return (
    <View
      style={[styles.fill, safeArea, { backgroundColor: colors.background }]}
      testID={testID}
    >
      <View style={styles.appBar}>
        {!isTab && (
          <IconButton
            icon="arrow-left"
            label={t("common.back")}
            color={colors.onSurface}
            onPress={navigation.goBack}
            testID="back"
          />
        )}
        <Text
          role="heading"
          variant={getTitleVariant(title, isTab)}
          numberOfLines={2}
          maxFontSizeMultiplier={limitedFontScale}
          testID="screen-title"
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </Text>
        {actions}
        {isTab && (
          <IconButton
            icon="cog-outline"
            label={t("common.settings")}
            onPress={() => navigation.navigate("Settings")}
            testID="open-settings"
          />
        )}
      </View>
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  appBar: {
    ...column,
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  title: {
    flex: 1,
    minWidth: 0,
    marginHorizontal: spacing.xs,
    marginVertical: spacing.sm,
  },
  tabTitle: { marginLeft: spacing.base },
  body: { ...column, flex: 1 },
  content: {
    ...column,
    flexGrow: 1,
    gap: spacing.base,
    padding: spacing.base,
    paddingTop: spacing.sm,
  },
  footer: {
    ...column,
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
});
