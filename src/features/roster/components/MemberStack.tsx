import type { Member } from "@social-clock/contract";
import { StyleSheet, View } from "react-native";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { radius } from "../../../theme/spacing";

interface MemberStackProps {
  members: Member[];
  maxCount: number;
  size: number;
  /** The colour behind the stack, used for the border that separates the avatars. */
  backgroundColor: string;
}

/** The overlapping avatars of the first `maxCount` members. */
export function MemberStack({
  members,
  maxCount,
  size,
  backgroundColor,
}: MemberStackProps) {
  return (
    <View style={styles.stack}>
      {members.slice(0, maxCount).map((member, index) => (
        <View
          key={member.id}
          style={[
            styles.border,
            { backgroundColor },
            index > 0 && { marginLeft: -size / 6 },
          ]}
        >
          <MemberAvatar member={member} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row" },
  border: { padding: 2, borderRadius: radius.pill },
});
