import { Text } from "react-native-paper";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useColors } from "../theme/theme";

/** Why a form could not be sent. Unlike a snackbar, it stays until the next try. */
export function FailureText({ children }: { children: string | undefined }) {
  const color = useColors().error;
  useAnnouncement(children);
  return children ? (
    <Text role="alert" variant="bodyMedium" style={{ color }} testID="failure">
      {children}
    </Text>
  ) : null;
}
