import { type Core, createCore } from "../core/core";
import type { Services } from "../core/platform/services";
import { handleAlarmRequests } from "../features/alarms/services/alarmRequests";
import { maintainHeldNotifications } from "../features/alarms/services/heldNotifications";
import { notifyOfAlarmNotices } from "../features/alarms/services/noticeAlerts";
import { requestPermissionsOnFirstLaunch } from "../features/alarms/services/permissions";
import { announceGroupNews } from "../features/groups/services/notifications";
import { clearLeftoverExports } from "../features/profile/services/exportProfile";
import { recordLatePurchases } from "../features/profile/services/purchase";
import { keepSoundFiles } from "../features/sounds/services/soundFiles";
import { maintainStopwatchNotification } from "../features/stopwatch/services/stopwatchNotification";
import { maintainTimerNotifications } from "../features/timers/services/timerNotifications";
import { handleTimerRequests } from "../features/timers/services/timerRequests";
import { syncWidgets } from "../features/widgets/services/syncWidgets";

/** The features' work that goes on with no screen. None of it may import React. */
const followers: ((core: Core) => void)[] = [
  requestPermissionsOnFirstLaunch,
  handleAlarmRequests,
  maintainHeldNotifications,
  notifyOfAlarmNotices,
  announceGroupNews,
  keepSoundFiles,
  recordLatePurchases,
  clearLeftoverExports,
  maintainTimerNotifications,
  handleTimerRequests,
  maintainStopwatchNotification,
  syncWidgets,
];

/** Starts the app in this process, whether or not a screen will be shown. */
export function startApp(services: Services): Core {
  const core = createCore(services);
  for (const follow of followers) follow(core);
  return core;
}
