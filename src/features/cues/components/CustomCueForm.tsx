import { atom, useAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { layoutStyles } from "../../../components/layoutStyles";
import { TextField } from "../../../components/TextField";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { getTextErrorMessage } from "../../../core/i18n/errorMessages";
import { useToast } from "../../../hooks/useToast";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { Stage } from "../../../models/protocol";
import { normalizeText } from "../../../models/text";
import { useSendCue } from "../hooks/useSendCue";

/** Outlives the sheet, so that closing it loses no text. */
const draftsByStageIdAtom = atom<Record<string, string>>({});

interface Props {
  stage: Stage;
  recentTexts: string[];
}

export function CustomCueForm({ stage, recentTexts }: Props) {
  const { t } = useTranslation("cues");
  const { sendCue, targetKey } = useSendCue(stage);
  const showToast = useToast();
  const [drafts, setDrafts] = useAtom(draftsByStageIdAtom);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const draft = drafts[stage.id] ?? "";
  const error = getTextErrorMessage(
    draft,
    MAX_SHORT_TEXT_LENGTH,
    t("custom.empty"),
  );

  function changeDraft(text: string) {
    setIsErrorVisible(false);
    setDrafts((current) => ({ ...current, [stage.id]: text }));
  }

  function fillDraft(text: string) {
    changeDraft(text);
    if (draft.trim() === "" || recentTexts.includes(draft)) return;
    showToast({
      message: t("custom.replaced"),
      action: { label: t("custom.undo"), onPress: () => changeDraft(draft) },
    });
  }

  async function sendDraft() {
    if (await sendCue("custom", normalizeText(draft))) changeDraft("");
  }

  const sendButtonProps = {
    label: t("custom.send"),
    icon: "send",
    style: styles.send,
  } as const;
  return (
    <View>
      <View style={styles.row}>
        <TextField
          hasCounter
          isLabelHidden
          disableFullscreenUI
          label={t("custom.label")}
          placeholder={t("custom.placeholder")}
          value={draft}
          error={isErrorVisible ? error : null}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          returnKeyType="done"
          onChangeText={changeDraft}
          style={layoutStyles.fill}
        />
        {error ? (
          <Button
            {...sendButtonProps}
            onPress={() => setIsErrorVisible(true)}
          />
        ) : (
          <TwoTapButton
            {...sendButtonProps}
            variant="primary"
            effect={t("effect.custom")}
            targetKey={`${targetKey}:${draft}`}
            onConfirm={sendDraft}
          />
        )}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {recentTexts.map((text) => (
          <Chip
            key={text}
            label={text}
            icon="history"
            onPress={() => fillDraft(text)}
          />
        ))}
        {recentTexts.length === 0 && (
          <AppText tone="muted">{t("custom.noRecent")}</AppText>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", flexDirection: "row", gap: spacing.sm },
  send: { minWidth: sizes.touchTarget * 2 },
  // Present when empty too, so that the first chip moves no control.
  chips: {
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingTop: spacing.xs,
  },
});
