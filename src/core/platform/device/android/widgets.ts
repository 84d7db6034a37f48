import { PixelRatio } from "react-native";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { getCurrentCells, type WidgetCell, type WidgetSnapshot } from "../../../../models/WidgetSnapshot";
import NativeWidgets from "../../native/NativeAndroidWidgets";
import { createClock } from "../clock";
import type { HandleEvent } from "../phoneOs";

export interface NextAlarmWidgetProps {
  cell: WidgetCell;
  link: string;
  periodFirst: boolean;
  /** In dp. */
  size: { width: number; height: number };
  fontScale: number;
}

export type RenderNextAlarmWidget = (props: NextAlarmWidgetProps) => WidgetRepresentation;

/** The simple name of the Kotlin provider class. */
const widgetName = "NextAlarmWidget";

/**
 * react-native-android-widget draws the next alarm as a bitmap. The world-clock and timer widgets
 * need views that the system updates, so the Kotlin package `widget` draws them from the snapshot.
 */
export function createAndroidWidgets(renderNextAlarmWidget: RenderNextAlarmWidget) {
  const clock = createClock();
  let latestSnapshot: WidgetSnapshot | undefined;

  function renderSnapshot({ nextAlarm, clockFormat }: WidgetSnapshot, size: WidgetInfo) {
    const [cell] = getCurrentCells(nextAlarm, clock.now());
    if (!cell) throw new Error("snapshot.nextAlarm has no current cell");
    return renderNextAlarmWidget({ cell, link: nextAlarm.link, periodFirst: clockFormat.periodFirst, size, fontScale: PixelRatio.getFontScale() });
  }

  return {
    async publish(snapshot: WidgetSnapshot): Promise<void> {
      latestSnapshot = snapshot;
      await Promise.all([
        NativeWidgets.publish(JSON.stringify(snapshot)),
        requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo) }),
      ]);
    },

    /** Registers the headless task that runs when the next-alarm widget is added, resized or due for an update. */
    registerTask(handleEvent: HandleEvent): void {
      registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        if (latestSnapshot) {
          renderWidget(renderSnapshot(latestSnapshot, widgetInfo));
        } else {
          // The task started this process. The core calls `publish` before the event resolves.
          await handleEvent({ type: "changed" });
        }
      });
    },
  };
}
