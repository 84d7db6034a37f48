import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../components/Row";
import { useSetting } from "../hooks/useSetting";

interface SettingSwitchProps {
  name:
    | "defaultVibrate"
    | "notifyShared"
    | "notifyCountdown"
    | "notifyActivity"
    | "stayConnected";
  icon: string;
  /** Replaces the setting's default description. */
  description?: string;
}

export function SettingSwitch({ name, icon, description }: SettingSwitchProps) {
  const { t } = useTranslation();
  const [checked, saveChecked] = useSetting(name);
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      description={description ?? t(`settings.${name}.description`)}
      icon={icon}
      checked={checked}
      onChange={saveChecked}
      testID={`setting-${name}`}
    />
  );
}
