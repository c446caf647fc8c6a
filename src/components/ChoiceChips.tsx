import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { spacing } from "../app/spacing";
import { Chip } from "./Chip";
import type { IconName } from "./Icon";

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: NoInfer<(value: Value) => void>;
  /** One horizontally scrolling row instead of wrapping rows. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  style,
}: Props<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping, style]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  group: { columnGap: spacing.sm, flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
