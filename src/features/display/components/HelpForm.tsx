import { useStore } from "jotai";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { IconButton } from "../../../components/IconButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { TextField } from "../../../components/TextField";
import { getTextErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import { useSendAction } from "../../../hooks/useSendAction";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import { normalizeText } from "../../../models/text";
import { ownHelpRequestsAtom } from "../displayAtoms";
import { getHelpRefusal, MAX_OPEN_HELP_REQUEST_COUNT } from "../helpStatus";

const REASONS = [
  ["sound", "ear-hearing"],
  ["mic", "microphone"],
  ["tech", "wrench"],
  ["water", "water"],
  ["security", "shield-account"],
  ["medic", "medical-bag"],
] as const;

interface Props {
  /** Held by the parent, so that it survives closing the form. */
  draft: string;
  onChangeDraft(draft: string): void;
  onClose(): void;
}

export function HelpForm({ draft, onChangeDraft, onClose }: Props) {
  const { t } = useTranslation(["display", "common"]);
  const { clock, createId } = useAppServices();
  const store = useStore();
  const sendAction = useSendAction();
  const isSendingRef = useRef(false);
  const [textError, setTextError] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<ReturnType<typeof getHelpRefusal>>();

  async function sendReason(reason: string) {
    const requests = store.get(ownHelpRequestsAtom);
    const nextRefusal = getHelpRefusal(requests, reason, clock.getNowMs());
    setRefusal(nextRefusal);
    if (nextRefusal || isSendingRef.current) return;
    isSendingRef.current = true;
    const isAccepted = await sendAction({
      name: "help.request",
      payload: { helpRequestId: createId(), reason: normalizeText(reason) },
    });
    isSendingRef.current = false;
    if (!isAccepted) return;
    if (reason === draft) onChangeDraft("");
    onClose();
  }

  function sendDraft() {
    const error = getTextErrorMessage(
      draft,
      MAX_SHORT_TEXT_LENGTH,
      t("help.empty"),
    );
    setTextError(error);
    if (!error) sendReason(draft);
  }

  return (
    <ScrollView
      role="form"
      aria-label={t("help.request")}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <View style={layoutStyles.row}>
        <AppText role="heading" variant="titleLarge" style={layoutStyles.fill}>
          {t("help.title")}
        </AppText>
        <IconButton
          icon="close"
          label={t("common:actions.close")}
          onPress={onClose}
        />
      </View>
      <View style={styles.reasons}>
        {REASONS.map(([key, icon]) => (
          <Button
            key={key}
            label={t(`help.reasons.${key}`)}
            icon={icon}
            onPress={() => sendReason(t(`help.reasons.${key}`))}
            style={styles.reason}
          />
        ))}
      </View>
      <FieldError
        message={
          refusal &&
          t(`help.refusal.${refusal}`, {
            maxCount: MAX_OPEN_HELP_REQUEST_COUNT,
          })
        }
      />
      <View style={styles.draftRow}>
        <TextField
          isLabelHidden
          label={t("help.reasonLabel")}
          placeholder={t("help.placeholder")}
          value={draft}
          error={textError}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          hasCounter={draft !== ""}
          returnKeyType="send"
          // Android's full-screen landscape editor would cover the display.
          disableFullscreenUI
          onChangeText={(text) => {
            setTextError(null);
            onChangeDraft(text);
          }}
          onSubmitEditing={sendDraft}
          style={layoutStyles.fill}
        />
        <Button
          label={t("help.send")}
          variant="primary"
          onPress={sendDraft}
          style={styles.send}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.base,
    paddingTop: spacing.sm,
  },
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  reason: { flexBasis: "40%", flexGrow: 1 },
  draftRow: { alignItems: "flex-start", flexDirection: "row", gap: spacing.sm },
  send: { paddingHorizontal: spacing.base },
});
