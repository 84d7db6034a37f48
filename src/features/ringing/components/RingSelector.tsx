import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { QuietText } from "../../../components/QuietText";
import { titleOf } from "../../../core/ringing/texts";
import type { Occurrence } from "../../../models/Ledger";
import { darkColors } from "../../../theme/colors";
import { spacing, touchSize } from "../../../theme/spacing";
import { ringIcons } from "./ringIcons";

interface RingSelectorProps {
  rings: Occurrence[];
  selectedId: string;
  onSelect(ringId: string): void;
}

/** Lists simultaneous rings. The screen's buttons act on the selected one only. */
export function RingSelector({
  rings,
  selectedId,
  onSelect,
}: RingSelectorProps) {
  const { t } = useTranslation();
  const heading = t("ringing.simultaneous", { total: rings.length });
  return (
    <View style={styles.selector}>
      <QuietText style={styles.heading}>{heading}</QuietText>
      <View role="radiogroup" aria-label={heading} style={styles.options}>
        {rings.map((ring) => (
          <TouchableRipple
            key={ring.id}
            borderless
            role="radio"
            aria-checked={ring.id === selectedId}
            aria-label={titleOf(ring, t)}
            onPress={() => onSelect(ring.id)}
            style={[styles.option, ring.id === selectedId && styles.selected]}
            testID="ring-option"
          >
            <View style={styles.content}>
              <Icon
                source={ring.id === selectedId ? "check" : ringIcons[ring.kind]}
                size={20}
              />
              <Text variant="titleSmall" numberOfLines={1} style={styles.title}>
                {titleOf(ring, t)}
              </Text>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { alignSelf: "stretch", gap: spacing.sm },
  heading: { textAlign: "center" },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
  },
  option: {
    minHeight: touchSize,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: spacing.base,
    borderWidth: 1,
    borderRadius: touchSize / 2,
    borderColor: darkColors.outlineVariant,
  },
  selected: {
    borderColor: darkColors.primary,
    backgroundColor: darkColors.primaryContainer,
  },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flexShrink: 1 },
});
