import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { runInBackground } from "../../../core/logError";
import { useAppServices } from "../../../hooks/useAppServices";

interface Props {
  onClose(): void;
}

/** Gives the crew the reason for the system's permission prompts before they appear. */
export function LocalLinkPrompt({ onClose }: Props) {
  const { t } = useTranslation("display");
  const { localLink } = useAppServices();
  return (
    <ScrollView contentContainerStyle={styles.prompt}>
      <AppText role="heading" variant="titleLarge">
        {t("localLink.title")}
      </AppText>
      <AppText variant="bodyLarge" tone="muted">
        {t("localLink.message")}
      </AppText>
      <Button
        label={t("localLink.allow")}
        variant="primary"
        onPress={() => {
          onClose();
          runInBackground(
            "Requesting the local link's permissions",
            localLink.requestPermissions(),
          );
        }}
      />
      <Button
        isCompact
        label={t("localLink.dismiss")}
        variant="text"
        onPress={onClose}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: "center",
    padding: spacing.lg,
  },
});
