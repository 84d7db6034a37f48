import { AppRegistry } from "react-native";

import type { OsContext, PhoneOs } from "../phoneOs";
import { createSoundPlayer } from "../soundPlayer";
import { createAlarmStream } from "./alarmStream";
import { createChannels } from "./channels";
import { answerClockIntent, type ClockIntent } from "./clockRequests";
import { createForegroundService } from "./foregroundService";
import { createNotifications } from "./notifications";
import { createPermissions } from "./permissions";
import { createPresenter } from "./presenter";
import { createScheduler } from "./scheduler";
import { createWakeLock } from "./wakeLock";
import { createAndroidWidgets, type RenderNextAlarmWidget } from "./widgets";

export function createAndroid(context: OsContext, renderNextAlarmWidget: RenderNextAlarmWidget): PhoneOs {
  const ensureChannels = createChannels(context);
  const service = createForegroundService(ensureChannels);
  const wakeLock = createWakeLock();
  const widgets = createAndroidWidgets(renderNextAlarmWidget);

  return {
    services: {
      scheduler: createScheduler(ensureChannels),
      presenter: createPresenter(context, { ensureChannels, service, wakeLock }),
      notifications: createNotifications(ensureChannels),
      background: { stayAlive: (notice) => service.want("connected", notice) },
      sound: createSoundPlayer(createAlarmStream(context, service)),
      permissions: createPermissions(),
      widgets,
    },
    stayingAwake: (handle) => async (event) => {
      wakeLock.hold(event, true);
      await handle(event);
      wakeLock.hold(event, false);
    },
    listen(handle) {
      widgets.registerTask(handle);
      AppRegistry.registerHeadlessTask(
        "SystemEvent",
        () => handle,
      );
      AppRegistry.registerHeadlessTask(
        "ClockRequest",
        () => (intent: ClockIntent) => answerClockIntent(intent, handle),
      );
    },
  };
}
