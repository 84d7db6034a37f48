import type { Core } from "../../../core/core";
import { allGranted, type Permissions } from "../../../models/Permissions";
import type { State } from "../../../models/State";

type Permission = keyof Permissions;

const permissionNames = Object.keys(allGranted) as Permission[];

export function selectMissingPermissions({ live }: State): Permission[] {
  return permissionNames.filter((name) => !live.permissions[name]);
}

async function requestPermissions(core: Core): Promise<void> {
  await core.services.permissions.request();
  core.store.apply((state) => {
    state.permissionsAsked = true;
  });
  await core.handle({ type: "changed" });
}

/** Shows the OS's permission dialogs the first time that the app is in the foreground. */
export function requestPermissionsOnFirstLaunch(core: Core): void {
  const unsubscribe = core.store.subscribe(({ live, permissionsAsked }) => {
    if (!live.foreground || live.storage === "loading") return;
    unsubscribe();
    // Not passed to `work.track`, because `core.handle` must not wait for the user's answer.
    if (!permissionsAsked)
      requestPermissions(core).catch((error) =>
        core.services.crashReports.record(error, "permissions.request"),
      );
  });
}
