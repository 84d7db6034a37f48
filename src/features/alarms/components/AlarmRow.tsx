import { memo } from "react";

import { useCore } from "../../../hooks/useCore";
import { useSelector } from "../../../hooks/useSelector";
import { useFormatContext } from "../hooks/useFormatContext";
import { describeSchedule, getAlarmStatus } from "../services/status";
import { AlarmRowBody } from "./AlarmRowBody";

interface AlarmRowProps {
  alarmId: string;
  /** Omits the group badge. */
  inGroup?: boolean;
}

function AlarmRowContent({ alarmId, inGroup }: AlarmRowProps) {
  const { time } = useCore();
  const formatContext = useFormatContext();
  const status = useSelector((state) =>
    getAlarmStatus(state, alarmId, time.wall()),
  );
  if (!status) return null;

  return (
    <AlarmRowBody
      formatContext={formatContext}
      status={status}
      description={describeSchedule(formatContext, status)}
      groupName={inGroup ? null : status.groupName}
    />
  );
}

/**
 * Subscribes to its own alarm, so that a change to one alarm renders no other row. It recomputes
 * the status each minute, and its body renders only if the result differs.
 */
export const AlarmRow = memo(AlarmRowContent);
