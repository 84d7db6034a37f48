import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import * as v from "valibot";

import { Credentials } from "../../../models/Profile";
import type { Keystore } from "../services";

const service = "app.socialclock.credentials";

export function createKeystore(): Keystore {
  return {
    async read() {
      const stored = await getGenericPassword({ service });
      return stored ? v.parse(Credentials, JSON.parse(stored.password)) : null;
    },
    async write(credentials) {
      const stored = await setGenericPassword(
        credentials.profileId,
        JSON.stringify(credentials),
        {
          service,
          // An answer to a shared alarm is sent while the phone is locked.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        },
      );
      if (!stored) throw new Error("The keystore refused the credentials");
    },
  };
}
