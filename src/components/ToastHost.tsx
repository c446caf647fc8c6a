import { useAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { toastAtom } from "../atoms/toastAtom";
import { AppText } from "./AppText";
import { layoutStyles } from "./layoutStyles";
import { Touchable } from "./Touchable";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/**
 * Draws the toast over the app bar, where it covers no show control. Touches pass
 * through a toast with no action; one with an action closes when its text is pressed.
 */
export function ToastHost() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View
      style={[
        layoutStyles.column,
        styles.host,
        !action && styles.passive,
        { top: insets.top + spacing.xs },
      ]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setToast(null)}
          style={styles.message}
        >
          <AppText
            variant="titleSmall"
            style={{ color: colors.inverseOnSurface }}
          >
            {message}
          </AppText>
        </Pressable>
        {action && (
          <Touchable
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText
              variant="labelLarge"
              style={{ color: colors.inversePrimary }}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { paddingHorizontal: spacing.sm, position: "absolute" },
  passive: { pointerEvents: "none" },
  toast: {
    alignItems: "center",
    borderRadius: radius.button,
    flexDirection: "row",
    minHeight: sizes.control,
  },
  message: { flex: 1, padding: spacing.base },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: spacing.base,
  },
});
