import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import type { Action } from "../../../models/Action";
import { ActionRow } from "./ActionRow";

interface Props {
  title: string;
  message: string;
  actions: Action[];
  /** The choices, side by side. */
  children: ReactNode;
}

export function DecisionCard({ title, message, actions, children }: Props) {
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <View>
        <AppText variant="titleMedium" tone="warning">
          {title}
        </AppText>
        <AppText tone="muted">{message}</AppText>
      </View>
      <View>
        {actions.map((action) => (
          <ActionRow key={action.payload.actionId} action={action} />
        ))}
      </View>
      <View style={layoutStyles.buttonRow}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
