import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Card } from "../../../components/Card";
import { SectionLabel } from "../../../components/SectionLabel";

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{title}</SectionLabel>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  card: { paddingVertical: spacing.sm },
});
