import { formatWidgetValue } from "../../../dev/web/widgets/formatWidgetValue";
import { getCurrentCells } from "../../../src/models/WidgetSnapshot";

/** The text of each cell that the widget displays at the wall-clock time `now`, without running the app. */
export function readWidget(phone, name, now = phone.wall()) {
  const snapshot = phone.data.widgets;
  return getCurrentCells(snapshot[name], now).map(
    ({ title, value, caption }) => {
      const time = value && formatWidgetValue(value, snapshot.clockFormat, now);
      return [title, time?.digits, time?.period, caption]
        .filter(Boolean)
        .join(" | ");
    },
  );
}
