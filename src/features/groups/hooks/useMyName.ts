import { limits } from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCore } from "../../../hooks/useCore";
import { renameProfile } from "../../profile/services/profile";

/** The first create or join asks for a real name in place of the made-up one. */
export function useMyName() {
  const { t } = useTranslation();
  const core = useCore();
  const [profile] = useState(core.store.get().profile);
  const known = profile?.nameChosen ? profile.displayName : "";
  return {
    known,
    field: {
      name: "myName",
      label: t("profile.name.label"),
      limit: limits.displayNameLength,
      autoCapitalize: "words",
      autoComplete: "given-name",
      testID: "my-name",
    } as const,
    save: async (name: string) => known || renameProfile(core, name),
  };
}
