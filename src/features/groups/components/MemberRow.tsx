import type { Group, Member } from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { Row } from "../../../components/Row";
import { localTime } from "../../../core/time/zones";
import { useSelector } from "../../../hooks/useSelector";
import { useColors } from "../../../theme/theme";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { formatZoneLabel } from "../../worldClock/services/formatZoneLabel";
import { MemberDialog } from "./MemberDialog";

interface MemberRowProps {
  group: Group;
  member: Member;
}

/** A member with their role and the time where they are. The owner taps one to manage them. */
export function MemberRow({ group, member }: MemberRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { format, now } = useFormatContext();
  const me = useSelector((state) => state.profile?.id);
  const [open, setOpen] = useState(false);
  const { id, displayName: name, role, zone } = member;
  const mayManage = group.ownerId === me && id !== me;
  return (
    <>
      <Row
        icon={<MemberAvatar member={member} />}
        title={id === me ? t("groups.member.you", { name }) : name}
        description={`${t(`groups.roles.${role}`)} · ${formatZoneLabel(zone)} ${format.time(localTime(now, zone))}`}
        mark={
          mayManage && (
            <Icon
              source="dots-vertical"
              size={24}
              color={colors.onSurfaceVariant}
            />
          )
        }
        onPress={mayManage ? () => setOpen(true) : undefined}
        testID="member"
      />
      {open && mayManage && (
        <MemberDialog
          groupId={group.id}
          member={member}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
