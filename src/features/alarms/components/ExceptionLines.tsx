import { Button } from "../../../components/Button";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { describeException, undoException } from "../services/exceptions";
import type { AlarmStatus } from "../services/status";
import type { Wording } from "../services/wording";
import { StatusLine } from "./StatusLine";

interface ExceptionLinesProps {
  wording: Wording;
  status: AlarmStatus;
}

const icons = { skip: "debug-step-over", pause: "pause-circle-outline" };

/** An alarm's active skips and pauses, with an Undo button on those that the user may change. */
export function ExceptionLines({
  wording,
  status: { alarm, exceptions, isEditable },
}: ExceptionLinesProps) {
  const core = useCore();
  const attempt = useAttempt();
  const { t } = wording;

  return exceptions.map((exception) => {
    const text = describeException(wording, alarm, exception);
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
