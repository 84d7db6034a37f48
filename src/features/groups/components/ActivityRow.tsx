import type { ActivityEvent } from "@social-clock/contract";
import { memo } from "react";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { Row } from "../../../components/Row";
import { useCore } from "../../../hooks/useCore";
import { useSelector } from "../../../hooks/useSelector";
import { actorOf, describeEvent } from "../services/sentences";

interface ActivityRowProps {
  event: ActivityEvent;
  when: string;
}

export const ActivityRow = memo(({ event, when }: ActivityRowProps) => {
  const { t } = useCore().i18n;
  const actor = useSelector((state) => actorOf(state, event));
  const sentence = useSelector((state) => describeEvent(t, state, event));
  return (
    <Row
      icon={<MemberAvatar member={actor} />}
      title={sentence}
      description={when}
      testID="event"
    />
  );
});
