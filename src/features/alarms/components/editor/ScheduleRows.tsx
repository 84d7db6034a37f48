import { alarmZone, limits } from "@social-clock/contract";

import { ChoiceRow } from "../../../../components/ChoiceRow";
import { SliderRow } from "../../../../components/SliderRow";
import { firstDateAfter } from "../../../../core/time/ringTimes";
import { localTime } from "../../../../core/time/zones";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";
import { useFormatContext } from "../../hooks/useFormatContext";
import type { DraftOptions } from "../../services/draft";
import { DateRow } from "./DateRow";

const scheduleTypes = ["weekly", "date", "rotation"] as const;
type ScheduleType = (typeof scheduleTypes)[number];

const defaultRotation = { daysOn: 4, daysOff: 4 };
const rotationSliders = [
  { name: "daysOn", icon: "briefcase-outline" },
  { name: "daysOff", icon: "sofa-outline" },
] as const;

function getScheduleType({ date, rotation }: DraftOptions): ScheduleType {
  if (date) return "date";
  return rotation ? "rotation" : "weekly";
}

export function ScheduleRows({ draft, onChange, disabled }: DraftFieldProps) {
  const { t, zone: deviceZone, now } = useFormatContext();
  const { date, rotation } = draft;
  const zone = alarmZone(draft, deviceZone);

  function setScheduleType(type: ScheduleType) {
    if (type === getScheduleType(draft)) return;
    const startDate = firstDateAfter(draft, zone, now);
    onChange({
      repeatDays: [],
      date: type === "date" ? startDate : null,
      rotation: type === "rotation" ? { ...defaultRotation, startDate } : null,
    });
  }

  return (
    <>
      <ChoiceRow
        icon="calendar-sync-outline"
        title={t("alarms.edit.schedule.title")}
        value={getScheduleType(draft)}
        options={scheduleTypes.map((value) => ({
          value,
          label: t(`alarms.edit.schedule.${value}`),
        }))}
        onChange={setScheduleType}
        disabled={disabled}
        testID="alarm-schedule"
      />
      {date && (
        <DateRow
          title={t("alarms.edit.date")}
          value={date}
          zone={zone}
          earliest={localTime(now, zone).date}
          onChange={(pickedDate) => onChange({ date: pickedDate })}
          disabled={disabled}
          testID="alarm-date"
        />
      )}
      {rotation && (
        <>
          <DateRow
            title={t("alarms.edit.rotation.startDate")}
            value={rotation.startDate}
            zone={zone}
            onChange={(startDate) =>
              onChange({ rotation: { ...rotation, startDate } })
            }
            disabled={disabled}
            testID="rotation-startDate"
          />
          {rotationSliders.map(({ name, icon }) => (
            <SliderRow
              key={name}
              icon={icon}
              title={t(`alarms.edit.rotation.${name}`)}
              value={rotation[name]}
              min={1}
              max={limits.rotationDays}
              describe={(count) => t("time.units.long.days", { count })}
              onChange={(dayCount) =>
                onChange({ rotation: { ...rotation, [name]: dayCount } })
              }
              disabled={disabled}
              testID={`rotation-${name}`}
            />
          ))}
        </>
      )}
    </>
  );
}
