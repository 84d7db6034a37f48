import { useEffect, useReducer } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { renderNextAlarmWidget } from "../../../src/features/widgets/components/NextAlarmWidget";
import { widgetMetrics } from "../../../src/features/widgets/components/widgetMetrics";
import {
  getCurrentCells,
  type WidgetName,
  type WidgetSnapshot,
} from "../../../src/models/WidgetSnapshot";
import { darkColors, lightColors } from "../../../src/theme/colors";
import type { Phone } from "../../phone/phone";
import { usePhone } from "../usePhone";
import { NativeCellPreview } from "./NativeCellPreview";
import { WidgetTreePreview } from "./WidgetTreePreview";

/** The height of one launcher row in portrait. */
const rowHeight = 102;
const gap = 8;
const minWidgetWidth = 130;
const redrawIntervalMs = 250;

interface WidgetPreviewProps {
  phone: Phone;
  snapshot: WidgetSnapshot;
  name: WidgetName;
  width: number;
}

function WidgetPreview({ phone, snapshot, name, width }: WidgetPreviewProps) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const colors = scheme === "dark" ? darkColors : lightColors;
  const { fontScale } = useWindowDimensions();
  const { clockFormat } = snapshot;
  const { link } = snapshot[name];
  const now = phone.wall();
  const cells = getCurrentCells(snapshot[name], now);
  const size = { width: width / cells.length, height: rowHeight };

  return (
    <button
      className="widget"
      data-testid={`widget-${name}`}
      style={{
        width,
        height: rowHeight,
        background: colors.surface,
        borderRadius: widgetMetrics.borderRadius,
      }}
      onClick={() => phone.open(link)}
    >
      {cells.map((cell, index) =>
        name === "nextAlarm" ? (
          <WidgetTreePreview
            key={index}
            element={
              renderNextAlarmWidget({
                cell,
                link,
                size,
                periodFirst: clockFormat.periodFirst,
                fontScale,
              })[scheme]
            }
          />
        ) : (
          <NativeCellPreview
            key={index}
            cell={cell}
            clockFormat={clockFormat}
            now={now}
            size={size}
            fontScale={fontScale}
            colors={colors}
          />
        ),
      )}
    </button>
  );
}

/** The phone's three home-screen widgets, drawn from its stored snapshot in Android's layout. */
export function WidgetGrid({ phone, width }: { phone: Phone; width: number }) {
  usePhone(phone);
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const intervalId = window.setInterval(forceRender, redrawIntervalMs);
    return () => window.clearInterval(intervalId);
  }, []);

  const snapshot = phone.data.widgets;
  if (!snapshot) return null;
  const halfWidth = Math.floor((width - gap) / 2);
  const smallWidth = halfWidth < minWidgetWidth ? width : halfWidth;
  return (
    <div
      className="widgets"
      role="group"
      aria-label="Widgets"
      style={{ width, gap }}
    >
      <WidgetPreview
        phone={phone}
        snapshot={snapshot}
        name="nextAlarm"
        width={smallWidth}
      />
      <WidgetPreview
        phone={phone}
        snapshot={snapshot}
        name="timer"
        width={smallWidth}
      />
      <WidgetPreview
        phone={phone}
        snapshot={snapshot}
        name="worldClock"
        width={width}
      />
    </div>
  );
}
