import type { ComponentProps } from "react";
import { ActivityIndicator } from "react-native-paper";

import type { Question } from "../atoms/feedbackAtoms";
import { useConfirm, useTask } from "../hooks/useFeedback";
import { Row } from "./Row";

interface TaskRowProps extends Omit<
  ComponentProps<typeof Row>,
  "onPress" | "mark"
> {
  /** Asked first. */
  question?: Question;
  task(): unknown;
}

/** A row whose work takes a while: it shows the wait, and says so if the work fails. */
export function TaskRow({ question, task, ...row }: TaskRowProps) {
  const confirm = useConfirm();
  const { busy, run } = useTask();

  async function start() {
    if (!busy && (!question || (await confirm(question)))) await run(task);
  }

  return (
    <Row
      {...row}
      onPress={start}
      mark={busy && <ActivityIndicator aria-hidden size={20} />}
    />
  );
}
