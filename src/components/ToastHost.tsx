import { useNavigation, useRoute } from "@react-navigation/native";
import { atom, useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { toastAtom } from "../atoms/toastAtom";
import { emergenciesAtom } from "../core/state/show";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** The action leads to the whole text, which could otherwise cover the show's controls. */
const MAX_ACTION_TOAST_LINE_COUNT = 4;

/** Keeps the toast within the app bar's height. */
const COMPACT_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.2 };

const hasActiveEmergencyAtom = atom((get) =>
  get(emergenciesAtom).some(({ active }) => active),
);

/** Draws the toast over the app bar, clear of the show's controls, Back and an emergency banner. */
export function ToastHost() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isOverTabs = useRoute().name === "MemberTabs";
  const hasActiveEmergency = useAtomValue(hasActiveEmergencyAtom);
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
  const textProps = isOverTabs && hasActiveEmergency && COMPACT_TEXT_PROPS;
  const backButtonWidth = navigation.canGoBack() ? sizes.touchTarget : 0;
  return (
    <View
      style={[
        styles.host,
        {
          left: insets.left + backButtonWidth,
          right: insets.right,
          top: insets.top + spacing.xs,
        },
      ]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <AppText
          variant="titleSmall"
          numberOfLines={action && MAX_ACTION_TOAST_LINE_COUNT}
          {...textProps}
          style={[styles.message, { color: colors.inverseOnSurface }]}
        >
          {message}
        </AppText>
        <View style={styles.buttons}>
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
                {...textProps}
                style={{ color: colors.inversePrimary }}
              >
                {action.label}
              </AppText>
            </Touchable>
          )}
          <IconButton
            icon="close"
            label={t("actions.dismissMessage")}
            color={colors.inverseOnSurface}
            onPress={() => setToast(null)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    pointerEvents: "box-none",
    position: "absolute",
  },
  toast: {
    alignContent: "center",
    alignItems: "center",
    borderRadius: radius.button,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.control,
    width: "100%",
  },
  // The buttons wrap below a message that they would leave less than this.
  message: {
    flexBasis: 168,
    flexGrow: 1,
    marginVertical: spacing.sm,
    paddingStart: spacing.base,
  },
  buttons: { flexDirection: "row" },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
