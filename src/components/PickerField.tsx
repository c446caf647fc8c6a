import { StyleSheet } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props extends FieldProps {
  valueText: string;
  icon: IconName;
  onPress(): void;
}

/** A field whose value is chosen in another view. */
export function PickerField({ valueText, icon, onPress, ...field }: Props) {
  const { colors } = useAppTheme();
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${valueText}`}
        onPress={() => onPress()}
        style={styles.button}
      >
        <AppText variant="bodyLarge" style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={icon} color={colors.onSurfaceVariant} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    paddingStart: spacing.base,
  },
  value: { flex: 1 },
});
