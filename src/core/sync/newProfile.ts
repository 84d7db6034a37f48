import type { Credentials, Profile } from "../../models/Profile";
import type { Context } from "../context";

/** Every name that first launch may make up in the phone's language. */
export function madeUpNames({ i18n }: Pick<Context, "i18n">): string[] {
  const animals = i18n.t("sync.madeUpName.animals", { returnObjects: true });
  return i18n
    .t("sync.madeUpName.beginnings", { returnObjects: true })
    .flatMap((beginning) => animals.map((animal) => beginning + animal));
}

export function newCredentials({ services, newId }: Context): Credentials {
  return {
    profileId: newId(),
    recoverySecret: Array.from(services.device.randomBytes(32), (byte) =>
      byte.toString(16).padStart(2, "0"),
    ).join(""),
    deviceId: newId(),
    token: null,
  };
}

export function newProfile(context: Context, id: string): Profile {
  const names = madeUpNames(context);
  const [pick = 0] = context.services.device.randomBytes(1);
  return {
    id,
    displayName: names[pick % names.length] as string,
    nameChosen: false,
    createdAt: Math.round(context.time.wall()),
    supporter: false,
    pendingReceipt: null,
    registered: null,
  };
}
