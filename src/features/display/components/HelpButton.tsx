import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, sizes } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { ArmedOverlay } from "../../../components/ArmedOverlay";
import { DisplayText } from "../../../components/DisplayView/DisplayText";
import { Icon, type IconName } from "../../../components/Icon";
import { getToneColors, type Tone } from "../../../components/tone";
import { Touchable } from "../../../components/Touchable";
import { useTwoTap } from "../../../hooks/useTwoTap";
import type { HelpStatus } from "../helpStatus";
import { useHelpStatus } from "../hooks/useHelpStatus";

const STATUS_STYLES = {
  notSent: ["progress-clock", "warning"],
  sent: ["check", "primary"],
  noCrew: ["account-off", "warning"],
  acknowledged: ["run", "running"],
} as const satisfies Record<HelpStatus, [IconName, Tone]>;

interface Props {
  fontSize: number;
  onConfirm(): void;
}

/** Reads "Request help", or the progress of the request that is open. */
export function HelpButton({ fontSize, onConfirm }: Props) {
  const { t } = useTranslation(["display", "common"]);
  const { colors } = useAppTheme();
  const { armedAtMs, handlePress } = useTwoTap("help", onConfirm);
  const help = useHelpStatus();
  const [icon, tone] = help
    ? STATUS_STYLES[help.status]
    : (["hand-back-right-outline", "muted"] as const);
  const { foreground, container } = getToneColors(colors, tone);
  const statusText =
    help && t(`help.status.${help.status}`, { name: help.handledByName });
  const effect = t("help.request");
  const label = statusText ? `${effect}: ${statusText}` : effect;
  return (
    <Touchable
      aria-label={
        armedAtMs === null ? label : t("common:twoTap.armedLabel", { effect })
      }
      aria-live="polite"
      accessibilityHint={t("common:twoTap.hint")}
      onPress={handlePress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          help
            ? { backgroundColor: container, borderColor: container }
            : { borderColor: colors.outlineVariant },
          {
            gap: fontSize * 0.35,
            minHeight: Math.max(sizes.touchTarget, fontSize * 2.1),
            minWidth: fontSize * 8.6,
            paddingHorizontal: fontSize * 0.7,
          },
        ]}
      >
        <Icon name={icon} size={fontSize * 1.15} color={foreground} />
        <DisplayText
          weight={help ? "semiBold" : "medium"}
          numberOfLines={2}
          fontSize={fontSize}
          color={foreground}
          style={styles.label}
        >
          {statusText ?? effect}
        </DisplayText>
        {armedAtMs !== null && (
          <ArmedOverlay key={armedAtMs} armedAtMs={armedAtMs} effect={effect} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
  },
  pill: {
    alignItems: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    flexDirection: "row",
    justifyContent: "center",
    overflow: "hidden",
  },
  label: { flexShrink: 1 },
});
