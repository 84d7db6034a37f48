import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";

import { night, sunrise } from "../theme/colors";
import { spacing } from "../theme/spacing";

interface AddButtonProps {
  label: string;
  onPress(): void;
  testID: string;
}

export function AddButton({ label, onPress, testID }: AddButtonProps) {
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={night}
      onPress={() => onPress()}
      style={styles.button}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.base,
    bottom: spacing.base,
    backgroundColor: sunrise,
  },
});
