import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useAppServices } from "../../../hooks/useAppServices";

const DELETE_KEY = "delete";
const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["00", "0", DELETE_KEY],
];

interface Props {
  onDigits(digits: string): void;
  onDelete(): void;
  /** Called on a long press of the delete key. */
  onClear(): void;
  style: StyleProp<ViewStyle>;
}

export function Keypad({ onDigits, onDelete, onClear, style }: Props) {
  const { t } = useTranslation("freeTimer");
  const { colors } = useAppTheme();
  const { haptics } = useAppServices().adapters;

  function renderKey(key: string) {
    const isDelete = key === DELETE_KEY;
    return (
      <Touchable
        key={key}
        aria-label={isDelete ? t("deleteDigit") : key}
        onPress={() => {
          haptics.trigger("selection");
          if (isDelete) onDelete();
          else onDigits(key);
        }}
        onLongPress={isDelete ? onClear : undefined}
        style={[styles.key, { backgroundColor: colors.surface }]}
      >
        {isDelete ? (
          <Icon name="backspace-outline" />
        ) : (
          <AppText
            variant="headlineMedium"
            maxFontSizeMultiplier={1.4}
            style={timeTextStyle}
          >
            {key}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, style]}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", flexGrow: 1, gap: spacing.sm },
  key: {
    alignItems: "center",
    borderRadius: radius.card,
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
  },
});
