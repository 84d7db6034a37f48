import type { Permissions } from "../../src/models/Permissions";

export const permissionNames: Record<keyof Permissions, string> = {
  notifications: "Notifications",
  exactAlarms: "Exact alarms",
  fullScreen: "Full-screen alerts",
  background: "Background use",
};
