import { StyleSheet } from "react-native";

import { sizes, spacing } from "../app/spacing";
import { Button, type ButtonProps } from "./Button";

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + spacing.xl;

type Props = Pick<ButtonProps, "label" | "icon" | "onPress">;

export function FloatingButton(props: Props) {
  return <Button {...props} variant="primary" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    bottom: spacing.base,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.24)",
    end: spacing.base,
    paddingHorizontal: spacing.lg,
    position: "absolute",
  },
});
