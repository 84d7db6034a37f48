import { activityHandlers } from "./activity/activity.ts";
import { alarmHandlers } from "./alarms/alarms.ts";
import { groupHandlers } from "./groups/groups.ts";
import type { Handlers } from "./http/handler.ts";
import { joiningHandlers } from "./members/joining.ts";
import { memberHandlers } from "./members/members.ts";
import { profileHandlers } from "./profiles/profiles.ts";
import { purchaseHandlers } from "./purchases/purchases.ts";
import { reportHandlers } from "./reports/reports.ts";
import { responseHandlers } from "./responses/responses.ts";
import { soundHandlers } from "./sounds/sounds.ts";
import { syncHandlers } from "./sync/sync.ts";
import { countdownHandlers } from "./timers/countdowns.ts";
import { presetHandlers } from "./timers/presets.ts";

export const handlers: Handlers = {
  ...syncHandlers,
  ...profileHandlers,
  ...groupHandlers,
  ...joiningHandlers,
  ...memberHandlers,
  ...activityHandlers,
  ...alarmHandlers,
  ...responseHandlers,
  ...reportHandlers,
  ...presetHandlers,
  ...countdownHandlers,
  ...soundHandlers,
  ...purchaseHandlers,
};
