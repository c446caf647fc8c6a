import { type ReactNode, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Pressable, StyleSheet } from "react-native";

import { sizes } from "../../../app/spacing";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { layoutStyles } from "../../../components/layoutStyles";
import { runInBackground } from "../../../core/logError";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";

const LONG_PRESS_DURATION_MS = 1500;
/** An accidental long press must not leave the confirmation over the countdown. */
const CONFIRMATION_TIMEOUT_MS = 15_000;

interface Props {
  screenName: string;
  /** A change dismisses the confirmation, so that it cannot hide a new emergency. */
  emergencyKey: string;
  onTap(): void;
  children: ReactNode;
}

/** Leaves Display Mode only on a long press of `children` and a confirmation. */
export function LeaveGesture({
  screenName,
  emergencyKey,
  onTap,
  children,
}: Props) {
  const { t } = useTranslation("display");
  const { session } = useAppServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const showHint = useCallback(
    () => showToast({ message: t("leave.hint") }),
    [showToast, t],
  );
  const longPressProps = {
    delayLongPress: LONG_PRESS_DURATION_MS,
    onLongPress: () => setIsConfirming(true),
  };

  useEffect(() => setIsConfirming(false), [emergencyKey]);

  useEffect(() => {
    if (!isConfirming) return;
    const timeout = setTimeout(
      () => setIsConfirming(false),
      CONFIRMATION_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [isConfirming]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        showHint();
        return true;
      },
    );
    return () => subscription.remove();
  }, [showHint]);

  return (
    <>
      <Pressable
        {...longPressProps}
        accessible={false}
        tabIndex={-1}
        onPress={onTap}
        style={layoutStyles.fill}
      >
        {children}
      </Pressable>
      {/* Screen readers cannot press the background, so they get a corner. */}
      <Pressable
        {...longPressProps}
        role="button"
        aria-label={t("leave.label")}
        accessibilityHint={t("leave.hint")}
        onPress={showHint}
        style={styles.corner}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t("leave.title")}
        message={t("leave.message", { name: screenName })}
        confirmLabel={t("leave.confirm")}
        cancelLabel={t("leave.cancel")}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          runInBackground("Unpairing", session.unpairScreen());
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    height: sizes.touchTarget,
    position: "absolute",
    right: 0,
    top: 0,
    width: sizes.touchTarget,
  },
});
