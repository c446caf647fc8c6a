import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { timeTextStyle } from "../app/typography";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";

const CODE_LENGTH = 6;

interface Props {
  label: string;
  value: string;
  onChange(code: string): void;
  /** Called when an edit produces a new six-digit code. */
  onComplete(code: string): void;
  error?: string | null;
  /** Ignores edits but keeps the keyboard open. */
  isDisabled?: boolean;
}

/** One invisible input over six boxes, so autofill and paste work natively. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  error,
  isDisabled = false,
}: Props) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;
  const idleColor = error ? colors.error : colors.outlineVariant;

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, "");
    // A whole code pasted after existing digits replaces them.
    const code =
      digits.length === value.length + CODE_LENGTH
        ? digits.slice(-CODE_LENGTH)
        : digits.slice(0, CODE_LENGTH);
    if (isDisabled || code === value) {
      return;
    }
    onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete(code);
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: idleColor },
              index === activeIndex && [
                styles.activeBox,
                { borderColor: error ? colors.error : colors.primary },
              ],
            ]}
          >
            <AppText
              variant="headlineLarge"
              maxFontSizeMultiplier={1.4}
              style={timeTextStyle}
            >
              {value[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          aria-label={label}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          onBlur={() => setIsFocused(false)}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          style={styles.input}
          value={value}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    alignItems: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    flex: 1,
    height: 64,
    justifyContent: "center",
  },
  activeBox: { borderWidth: 2 },
  input: {
    color: "transparent",
    inset: 0,
    // iOS excludes a view below 0.01 opacity from hit testing.
    opacity: 0.02,
    position: "absolute",
  },
});
