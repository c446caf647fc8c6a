import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { StateChip } from "../../../components/StateChip";
import { Touchable } from "../../../components/Touchable";
import type { PairedScreen } from "../../../models/protocol";
import { useIsOutOfSync } from "../hooks/useIsOutOfSync";
import { LinkChip } from "./LinkChip";
import { ReportedPreview } from "./ReportedPreview";

const PREVIEW_WIDTH_RATIO = 0.44;

interface Props {
  screen: PairedScreen;
  /** Set when the screen follows another show than the open one. */
  otherShowName?: string;
  width: number;
}

export function PairedScreenCard({ screen, otherShowName, width }: Props) {
  const { t } = useTranslation("pairedScreens");
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isOutOfSync = useIsOutOfSync(screen);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate("ScreenDetails", { screenId: screen.id })
      }
      style={[styles.card, { backgroundColor: colors.surface, width }]}
    >
      <ReportedPreview screen={screen} width={width * PREVIEW_WIDTH_RATIO} />
      <View style={styles.details}>
        <AppText variant="titleMedium" numberOfLines={2}>
          {screen.name}
        </AppText>
        <AppText
          tone="muted"
          numberOfLines={2}
        >{`${screen.stageName ?? t("noStage")} · ${t(`role.${screen.role}`)}`}</AppText>
        {otherShowName !== undefined && (
          <AppText tone="muted" numberOfLines={1}>
            {otherShowName}
          </AppText>
        )}
        <View style={styles.chips}>
          <LinkChip screen={screen} />
          {isOutOfSync && (
            <StateChip
              icon="sync-alert"
              tone="warning"
              label={t("outOfSync.chip")}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    borderRadius: radius.card,
    flexDirection: "row",
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  details: { flex: 1 },
  chips: { gap: spacing.xs, marginTop: spacing.sm },
});
