import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** A list row that is one switch. It draws Material 3's, which Paper 5 lacks. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const { colors } = useAppTheme();
  const trackColor = value ? colors.primary : colors.track;
  const thumbColor = value ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.checkedTrack,
              { backgroundColor: trackColor },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, padding: spacing.xs, width: 52 },
  checkedTrack: { alignItems: "flex-end" },
  thumb: { borderRadius: radius.full, height: 24, width: 24 },
});
