import { DisplayName, parseRequest } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { StorageFailure } from "../../../core/failure";

export async function renameProfile(
  { store }: Core,
  name: string,
): Promise<void> {
  const displayName = parseRequest(DisplayName, name);
  await store.save(({ profile }) => {
    if (!profile) throw new StorageFailure("There is no profile yet");
    Object.assign(profile, { displayName, nameChosen: true });
  });
}
