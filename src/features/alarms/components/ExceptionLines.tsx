import { Button } from "../../../components/Button";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import type { FormatContext } from "../services/alarmText";
import { describeException, undoException } from "../services/exceptions";
import type { AlarmStatus } from "../services/status";
import { StatusLine } from "./StatusLine";

interface ExceptionLinesProps {
  formatContext: FormatContext;
  status: AlarmStatus;
}

const icons = { skip: "debug-step-over", pause: "pause-circle-outline" };

/** An alarm's active skips and pauses, with an Undo button on those that the user may change. */
export function ExceptionLines({
  formatContext,
  status: { alarm, exceptions, isEditable },
}: ExceptionLinesProps) {
  const core = useCore();
  const attempt = useAttempt();
  const { t } = formatContext;

  return exceptions.map((exception) => {
    const text = describeException(formatContext, alarm, exception);
    return (
      <StatusLine
        key={text}
        padded
        icon={icons[exception.kind]}
        tone="warning"
        text={text}
      >
        {(isEditable || exception.scope === "me") && (
          <Button
            label={t("common.undo")}
            spokenLabel={t("alarms.exception.undo", { what: text })}
            onPress={() => attempt(() => undoException(core, alarm, exception))}
            testID={`undo-${exception.kind}`}
          />
        )}
      </StatusLine>
    );
  });
}
