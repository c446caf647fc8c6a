import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { FieldError } from "../../../components/FieldError";
import { layoutStyles } from "../../../components/layoutStyles";
import { Screen } from "../../../components/Screen";
import {
  appendDigits,
  createEntry,
  getDurationError,
  getEntrySeconds,
} from "../durationEntry";
import { DurationReadout } from "./DurationReadout";
import { Keypad } from "./Keypad";

const PRESET_MINUTES = [1, 5, 15, 45];
/** Below this window height the form has a smaller readout and tighter gaps. */
const COMPACT_HEIGHT = 640;

interface Props {
  initialSeconds: number;
  onStart(durationSeconds: number): void;
}

export function DurationForm({ initialSeconds, onStart }: Props) {
  const { t } = useTranslation(["freeTimer", "common"]);
  const { width, height } = useWindowDimensions();
  const [entry, setEntry] = useState(createEntry(initialSeconds));
  // The first digit replaces a preset instead of extending it.
  const [isPrefilled, setIsPrefilled] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const seconds = getEntrySeconds(entry);
  const error = getDurationError(seconds);
  const isErrorVisible = error === "tooLong" || (error && hasSubmitted);
  const isCompact = height < COMPACT_HEIGHT;
  const hasTwoColumns = isCompact && width > height;

  function changeEntry(nextEntry: string, isPreset = false) {
    setEntry(nextEntry);
    setIsPrefilled(isPreset);
    setHasSubmitted(false);
  }

  const startButton = (
    <Button
      label={t("start")}
      icon="play"
      variant="primary"
      onPress={() => (error ? setHasSubmitted(true) : onStart(seconds))}
    />
  );
  return (
    <Screen title={t("title")} isScrollable={false}>
      <ScrollView
        contentContainerStyle={[
          layoutStyles.column,
          styles.content,
          isCompact && styles.compactContent,
          hasTwoColumns && styles.twoColumns,
        ]}
      >
        <View style={[styles.summary, hasTwoColumns && layoutStyles.fill]}>
          <DurationReadout entry={entry} fontSize={isCompact ? 52 : 68} />
          <View style={styles.error}>
            <FieldError message={isErrorVisible ? t(`error.${error}`) : null} />
          </View>
          <ChoiceChips
            label={t("presets")}
            options={PRESET_MINUTES.map((count) => ({
              value: count * 60,
              label: t("common:minutes", { count }),
            }))}
            value={seconds}
            onChange={(value) => changeEntry(createEntry(value), true)}
            style={styles.presets}
          />
          {hasTwoColumns && <View style={styles.start}>{startButton}</View>}
        </View>
        <Keypad
          onDigits={(digits) =>
            changeEntry(appendDigits(isPrefilled ? "" : entry, digits))
          }
          onDelete={() => changeEntry(entry.slice(0, -1))}
          onClear={() => changeEntry("")}
          style={hasTwoColumns ? layoutStyles.fill : styles.keypad}
        />
        {!hasTwoColumns && startButton}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.base },
  compactContent: { gap: spacing.sm },
  twoColumns: { flexDirection: "row", gap: spacing.xl, maxWidth: "100%" },
  summary: { flexGrow: 1, justifyContent: "center" },
  // Reserved, so that an error does not move the keys.
  error: { alignItems: "center", minHeight: spacing.lg },
  presets: { columnGap: spacing.xs, justifyContent: "center" },
  start: { marginTop: spacing.base },
  keypad: { flexGrow: 4, maxHeight: sizes.touchTarget * 8 },
});
