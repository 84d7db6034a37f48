import alarms from "./alarms.json";
import common from "./common.json";
import device from "./device.json";
import groups from "./groups.json";
import profile from "./profile.json";
import ringing from "./ringing.json";
import rings from "./rings.json";
import roster from "./roster.json";
import settings from "./settings.json";
import sounds from "./sounds.json";
import stopwatch from "./stopwatch.json";
import sync from "./sync.json";
import time from "./time.json";
import timers from "./timers.json";
import widgets from "./widgets.json";
import worldClock from "./worldClock.json";

export const de = {
  alarms,
  common,
  device,
  groups,
  profile,
  ringing,
  rings,
  roster,
  settings,
  sounds,
  stopwatch,
  sync,
  time,
  timers,
  widgets,
  worldClock,
};
