import { type ComponentRef, type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { fontFamilies } from "../app/typography";
import { countCharacters } from "../models/text";
import { AppText } from "./AppText";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface Props
  extends FieldProps, Omit<TextInputProps, "style" | "maxLength" | "value"> {
  value: string;
  /** Counted in code points. Longer text is reported, never truncated. */
  maxLength?: number;
  hasCounter?: boolean;
  /** A unit shown after the text. */
  suffix?: string;
  /** Controls inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  maxLength = Infinity,
  hasCounter = false,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(inputProps.value);
  const isTooLong = length > maxLength;
  const trailingText = hasCounter
    ? t("characterCount", { length, maxLength })
    : suffix;
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={isTooLong ? t("tooLong", { maxLength }) : error}
      isFocused={isFocused}
      style={style}
    >
      <TextInput
        aria-label={label}
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // Android paints this color opaque behind the text; iOS derives a tint from it.
        selectionColor={
          Platform.OS === "android" ? colors.inversePrimary : colors.primary
        }
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { color: colors.onSurface },
        ]}
      />
      {trailingText ? (
        <AppText
          variant="bodySmall"
          maxFontSizeMultiplier={1.3}
          tone={isTooLong ? "overrun" : "muted"}
          style={inputProps.multiline ? styles.cornerText : styles.trailingText}
        >
          {trailingText}
        </AppText>
      ) : null}
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    minWidth: 0,
    // FieldFrame draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  multilineInput: {
    // A margin, because text that scrolls would run through padding into the counter.
    marginBottom: spacing.lg + spacing.xs,
    minHeight: 88,
    paddingBottom: 0,
    paddingTop: spacing.base,
    textAlignVertical: "top",
  },
  trailingText: { alignSelf: "center", marginEnd: spacing.base },
  cornerText: { bottom: spacing.sm, position: "absolute", right: spacing.md },
});
