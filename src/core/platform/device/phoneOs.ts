import type { TFunction } from "i18next";

import type { SystemEvent } from "../events";
import type { Services } from "../services";

/** Resolves when all that the event set off is done. It never rejects. */
export type HandleEvent = (event: SystemEvent) => Promise<void>;

export interface OsContext {
  /** In the phone's present language. */
  translator(): TFunction;
  crashReports: Services["crashReports"];
}

/** What differs between Android and iOS. */
export interface PhoneOs {
  services: Pick<
    Services,
    | "scheduler"
    | "presenter"
    | "notifications"
    | "background"
    | "sound"
    | "permissions"
    | "widgets"
  >;
  /** Wraps the handler of every event, where the OS would otherwise sleep part-way through. */
  stayingAwake?(handle: HandleEvent): HandleEvent;
  /** Replaces `Linking.getInitialURL` where the OS passes the launch link to a scene. */
  getLaunchLink?(): Promise<string | null>;
  /** Registers this OS's own event sources and headless tasks. Called once, as the bundle loads. */
  listen(handle: HandleEvent): void;
}
