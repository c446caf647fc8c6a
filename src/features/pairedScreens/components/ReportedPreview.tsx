import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius } from "../../../app/spacing";
import { displayTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { DisplayPreview } from "../../../components/DisplayView/DisplayPreview";
import type { PairedScreen } from "../../../models/protocol";

interface Props {
  screen: PairedScreen;
  width: number;
}

/** What the screen last reported, not what it should be showing. It is dimmed once the screen is offline. */
export function ReportedPreview({ screen, width }: Props) {
  const { t } = useTranslation("pairedScreens");
  return (
    <View style={[styles.frame, { width }]}>
      {screen.report ? (
        <View style={screen.link === "offline" && styles.offline}>
          <DisplayPreview content={screen.report.content} width={width} />
        </View>
      ) : (
        <AppText style={styles.placeholder}>{t("noPreview")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    backgroundColor: displayTheme.colors.background,
    borderRadius: radius.chip,
    justifyContent: "center",
  },
  offline: { opacity: 0.45 },
  placeholder: {
    color: displayTheme.colors.onSurfaceVariant,
    textAlign: "center",
  },
});
