import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { localTime } from "../../../core/time/zones";
import { serializeProfileFile } from "./profileFile";

/** The file holds the recovery secret, so it exists only while the share sheet is open. */
export async function exportProfile({
  services,
  store,
  time,
  work,
  i18n,
}: Core): Promise<void> {
  const { keystore, files, share, crashReports } = services;
  try {
    const credentials = await keystore.read();
    const state = store.get();
    const { profile, live } = state;
    const login = [credentials?.incoming, credentials].find(
      (held) => held && held.profileId === profile?.id,
    );
    if (!profile || !login) throw new Error("The profile has no secret");
    const path = await files.writeTemporary(
      `social-clock-profile-${localTime(time.wall(), live.zone).date}.json`,
      serializeProfileFile(profile, login.recoverySecret, state),
    );
    await share.file(path, "application/json");
  } catch (error) {
    crashReports.record(error, "profile.export");
    throw new ExplainedFailure(i18n.t("profile.export.failure"));
  } finally {
    await work.track(files.clearTemporary(), "profile.export");
  }
}

/** The process may have died while the share sheet was open. */
export function clearLeftoverExports({ on, services }: Core): void {
  on(({ type }) => type === "launch" && services.files.clearTemporary());
}
