import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { lateLimitMs } from "../../../core/ringing/rules";
import { minuteMs } from "../../../core/time/dates";
import type { SchedulerStatus } from "../services/conditions";

const limitIcons = {
  doNotDisturb: "minus-circle-outline",
  forceStop: "battery-alert-variant-outline",
  silentMode: "bell-off-outline",
  ringerVolume: "volume-high",
  systemStop: "cellphone-lock",
  backgroundSync: "sync-off",
  zoneChange: "airplane",
  scheduleCap: "calendar-clock",
  hiddenApp: "eye-off-outline",
  powerOff: "power",
};

const limitsByScheduler = {
  app: ["doNotDisturb", "forceStop", "powerOff"],
  system: [
    "ringerVolume",
    "systemStop",
    "backgroundSync",
    "zoneChange",
    "scheduleCap",
    "hiddenApp",
    "powerOff",
  ],
  notification: [
    "silentMode",
    "ringerVolume",
    "backgroundSync",
    "zoneChange",
    "scheduleCap",
    "powerOff",
  ],
} as const;

/** The restrictions of the OS that the app can neither detect nor work around. */
export function PlatformLimits({ rungBy }: Pick<SchedulerStatus, "rungBy">) {
  const { t } = useTranslation();
  return (
    <Section
      title={t(
        `ringing.check.limitsTitle.${rungBy === "app" ? "android" : "ios"}`,
      )}
    >
      {limitsByScheduler[rungBy].map((limit) => (
        <Row
          key={limit}
          title={t(`ringing.limit.${limit}.title`)}
          description={t(`ringing.limit.${limit}.body`, {
            minutes: lateLimitMs / minuteMs,
          })}
          icon={limitIcons[limit]}
          testID={`limit-${limit}`}
        />
      ))}
    </Section>
  );
}
