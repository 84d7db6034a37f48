import { Icon } from "react-native-paper";

import { useColors } from "../../../theme/theme";

export function PlayMark({ playing }: { playing: boolean }) {
  const colors = useColors();
  return (
    <Icon
      source={playing ? "stop-circle" : "play-circle-outline"}
      size={24}
      color={playing ? colors.primary : colors.onSurfaceVariant}
    />
  );
}
