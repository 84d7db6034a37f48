import { RefreshControl, type ViewProps } from "react-native";

import { useRefresh } from "../hooks/useRefresh";
import { useColors } from "../theme/theme";

/** A list's `refreshControl`. On Android, ScrollView passes `style` and `children` in `props`. */
export function PullToRefresh(props: ViewProps) {
  const colors = useColors();
  const { isRefreshing, startRefresh } = useRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
