import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { selectMissingPermissions } from "../services/permissions";

/** Lists each missing permission, with a button that opens its system settings. */
export function PermissionCard() {
  const { t } = useTranslation();
  const { permissions } = useCore().services;
  const attempt = useAttempt();
  const missingPermissions = useSelector(selectMissingPermissions);
  if (missingPermissions.length === 0) return null;

  return (
    <Callout
      tone="error"
      icon="alert"
      title={t("alarms.permission.title")}
      body={missingPermissions
        .map((name) => t(`ringing.condition.${name}.unmet`))
        .join("\n")}
      testID="permission-card"
    >
      {missingPermissions.map((name) => (
        <Button
          key={name}
          label={t(`ringing.remedy.${name}`)}
          onPress={() => attempt(() => permissions.openSettings(name))}
          testID={`allow-${name}`}
        />
      ))}
    </Callout>
  );
}
