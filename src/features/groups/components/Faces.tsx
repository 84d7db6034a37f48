import type { Member } from "@social-clock/contract";
import { StyleSheet, View } from "react-native";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { radius } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";

interface FacesProps {
  members: Member[];
  size: number;
}

/** Overlapping avatars, for a card. */
export function Faces({ members, size }: FacesProps) {
  const backgroundColor = useColors().surface;
  return (
    <View style={styles.faces}>
      {members.map((member) => (
        <View key={member.id} style={[styles.face, { backgroundColor }]}>
          <MemberAvatar member={member} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: "row", paddingLeft: 8 },
  face: { marginLeft: -10, padding: 2, borderRadius: radius.pill },
});
