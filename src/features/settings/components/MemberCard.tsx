import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import type { Member } from "../../../models/protocol";

interface Props {
  member: Member;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

export function MemberCard({ member }: Props) {
  const { colors } = useAppTheme();
  return (
    <Card accessible style={styles.card}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}
      >
        <AppText
          variant="titleLarge"
          allowFontScaling={false}
          style={{ color: colors.onPrimaryContainer }}
        >
          {getInitials(member.displayName)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="titleMedium">{member.displayName}</AppText>
        <AppText tone="muted">{member.email}</AppText>
        <AppText tone="muted">{member.organizationName}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.base },
  avatar: {
    alignItems: "center",
    borderRadius: radius.full,
    height: sizes.control,
    justifyContent: "center",
    width: sizes.control,
  },
  text: { flex: 1 },
});
