import * as v from "valibot";

import { ActivityEvent } from "./activity.ts";
import { Alarm, Choice, ChoiceFields } from "./alarm.ts";
import {
  Counter,
  DisplayName,
  GroupName,
  Id,
  Instant,
  KnownZone,
  RecoverySecret,
  SoundName,
} from "./fields.ts";
import { EditPolicy, Group } from "./group.ts";
import { limits } from "./limits.ts";
import { Receipt } from "./purchase.ts";
import { Report, ReportFields } from "./report.ts";
import { AlarmResponse, ResponseFields } from "./response.ts";
import {
  AlarmEdit,
  CountdownStart,
  Deletion,
  PresetEdit,
  QueryCounter,
  versioned,
} from "./routeInputs.ts";
import { Sound } from "./sound.ts";
import { Cursor, SyncReply } from "./sync.ts";
import { Countdown, CountdownAction, TimerPreset } from "./timer.ts";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

function route<Input extends v.GenericSchema, Output extends v.GenericSchema>(
  address: `${Method} /${string}`,
  summary: string,
  input: Input,
  output: Output,
) {
  const [method, path] = address.split(" ") as [Method, string];
  return { method, path, summary, input, output };
}

const Nothing = v.object({});
const InGroup = v.object({ groupId: Id });
const Invitation = v.pipe(v.string(), v.maxLength(1000));

/**
 * Every JSON call. An input's fields fill the path's parameters; the rest are the query of a GET
 * or DELETE, and otherwise the body.
 */
export const routes = {
  time: route(
    "GET /time",
    "Read the server's clock",
    Nothing,
    v.object({ now: Instant }),
  ),
  register: route(
    "POST /profiles",
    "Register a profile, or get a new token for it",
    v.object({
      id: Id,
      recoverySecret: RecoverySecret,
      displayName: DisplayName,
      deviceZone: KnownZone,
      deviceId: v.optional(Id),
    }),
    v.object({ token: v.string() }),
  ),
  updateProfile: route(
    "PATCH /profiles/me",
    "Change my name, or this device's zone or push token",
    v.partial(
      v.object({
        displayName: DisplayName,
        deviceZone: KnownZone,
        pushToken: Id,
      }),
    ),
    Nothing,
  ),
  deleteProfile: route(
    "DELETE /profiles/me",
    "Delete my profile",
    Nothing,
    Nothing,
  ),
  signOut: route(
    "DELETE /profiles/me/device",
    "Forget this device",
    Nothing,
    Nothing,
  ),
  recordPurchase: route(
    "POST /purchases",
    "Record or restore the purchase",
    Receipt,
    v.object({ supporter: v.boolean() }),
  ),
  sync: route(
    "POST /sync",
    "Read my groups' changes since a cursor",
    v.object({ cursor: v.optional(v.nullable(Cursor), null) }),
    SyncReply,
  ),

  createGroup: route(
    "POST /groups",
    "Create a group",
    v.object({ id: Id, name: GroupName }),
    Group,
  ),
  previewGroup: route(
    "POST /groups/preview",
    "See what a code would join",
    v.object({ code: Invitation }),
    v.object({
      id: Id,
      name: GroupName,
      memberCount: Counter,
      alarms: v.array(Alarm),
    }),
  ),
  joinGroup: route(
    "POST /groups/join",
    "Join a group, with the alarms in optOut switched off for me",
    v.object({
      code: Invitation,
      optOut: v.optional(
        v.pipe(v.array(Id), v.maxLength(limits.alarmsPerGroup)),
        [],
      ),
    }),
    Group,
  ),
  updateGroup: route(
    "PATCH /groups/:groupId",
    "Rename a group or set who may edit",
    v.object({
      groupId: Id,
      name: v.optional(GroupName),
      editPolicy: v.optional(EditPolicy),
    }),
    Group,
  ),
  deleteGroup: route(
    "DELETE /groups/:groupId",
    "Delete a group",
    InGroup,
    Nothing,
  ),
  regenerateCode: route(
    "POST /groups/:groupId/invite-code",
    "Replace the invite code",
    InGroup,
    Group,
  ),
  handOver: route(
    "POST /groups/:groupId/owner",
    "Hand the group over, and become an admin",
    v.object({ groupId: Id, profileId: Id }),
    Group,
  ),
  leaveGroup: route(
    "POST /groups/:groupId/leave",
    "Leave a group",
    InGroup,
    Nothing,
  ),
  setRole: route(
    "PATCH /groups/:groupId/members/:profileId",
    "Promote or demote a member",
    v.object({
      groupId: Id,
      profileId: Id,
      role: v.picklist(["admin", "member"]),
    }),
    Nothing,
  ),
  removeMember: route(
    "DELETE /groups/:groupId/members/:profileId",
    "Remove a member and replace the invite code",
    v.object({ groupId: Id, profileId: Id }),
    Nothing,
  ),
  listActivity: route(
    "GET /groups/:groupId/activity",
    "Read the feed, newest first, before a revision",
    v.object({ groupId: Id, before: v.optional(QueryCounter) }),
    v.object({ events: v.array(ActivityEvent), more: v.boolean() }),
  ),

  putAlarm: route(
    "PUT /groups/:groupId/alarms/:id",
    "Create or edit a shared alarm",
    AlarmEdit,
    Alarm,
  ),
  deleteAlarm: route(
    "DELETE /groups/:groupId/alarms/:id",
    "Delete a shared alarm",
    Deletion,
    Nothing,
  ),
  putChoice: route(
    "PUT /groups/:groupId/alarms/:alarmId/choice",
    "Say when a shared alarm rings for me",
    v.object({ groupId: Id, alarmId: Id, ...ChoiceFields.entries }),
    Choice,
  ),
  postResponse: route(
    "POST /groups/:groupId/responses",
    "Answer a ring",
    v.object({ groupId: Id, ...ResponseFields.entries }),
    AlarmResponse,
  ),
  putReport: route(
    "PUT /groups/:groupId/report",
    "Say what this device has armed",
    v.object({ groupId: Id, ...ReportFields.entries, zone: KnownZone }),
    Report,
  ),

  putPreset: route(
    "PUT /groups/:groupId/presets/:id",
    "Create or edit a saved timer",
    PresetEdit,
    TimerPreset,
  ),
  deletePreset: route(
    "DELETE /groups/:groupId/presets/:id",
    "Delete a saved timer",
    Deletion,
    Nothing,
  ),
  startCountdown: route(
    "POST /groups/:groupId/countdowns",
    "Start a countdown, or get the one that its saved timer already runs",
    CountdownStart,
    Countdown,
  ),
  changeCountdown: route(
    "POST /groups/:groupId/countdowns/:id",
    "Pause, resume, extend or cancel a countdown; a cancel ignores the version",
    v.object({ ...versioned, action: CountdownAction, at: Instant }),
    Countdown,
  ),

  deleteSound: route(
    "DELETE /groups/:groupId/sounds/:id",
    "Delete a sound",
    v.object({ groupId: Id, id: Id }),
    Nothing,
  ),
};

/** The two calls that carry audio. An upload's fields are multipart, followed by `file`. */
export const audioRoutes = {
  uploadSound: route(
    "POST /groups/:groupId/sounds",
    "Upload a sound",
    v.object({ groupId: Id, id: v.optional(Id), name: v.optional(SoundName) }),
    Sound,
  ),
  downloadSound: route(
    "GET /sounds/:id/file",
    "Download a sound",
    v.object({ id: Id }),
    v.unknown(),
  ),
};

export type RouteName = keyof typeof routes;

/** These need no token. */
export const openRoutes: readonly RouteName[] = ["time", "register"];

/** What a caller sends. */
export type RouteInput<Name extends RouteName> = v.InferInput<
  (typeof routes)[Name]["input"]
>;
/** The same once checked, with its defaults filled in. */
export type RouteRequest<Name extends RouteName> = v.InferOutput<
  (typeof routes)[Name]["input"]
>;
export type RouteOutput<Name extends RouteName> = v.InferOutput<
  (typeof routes)[Name]["output"]
>;
