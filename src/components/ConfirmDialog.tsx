import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A native modal, because a Paper portal is drawn below iOS modal routes. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <Card style={styles.dialog}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText variant="bodyLarge" tone="muted">
            {message}
          </AppText>
          <View style={styles.actions}>
            <Button
              label={cancelLabel ?? t("actions.cancel")}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.lg,
  },
  dialog: {
    borderRadius: radius.sheet,
    gap: spacing.sm,
    maxWidth: 400,
    padding: spacing.lg,
    width: "100%",
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginTop: spacing.base,
  },
  action: { flexBasis: 120, flexGrow: 1 },
});
