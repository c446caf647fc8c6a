import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { usePairedScreen } from "../hooks/usePairedScreen";
import { ReportedPreview } from "./ReportedPreview";
import { ScreenStatusChips } from "./ScreenStatusChips";

const ROW_PREVIEW_WIDTH_RATIO = 0.44;

interface Props {
  screenId: string;
  /** Set when the screen follows another show than the open one. */
  otherShowName?: string;
  width: number;
  /** Draws a full-width preview above the text, instead of a small one beside it. */
  isStacked: boolean;
}

function ScreenCard({ screenId, otherShowName, width, isStacked }: Props) {
  const { t } = useTranslation("pairedScreens");
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const screen = usePairedScreen(screenId);
  if (!screen) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate("ScreenDetails", { screenId })}
      style={[
        styles.card,
        !isStacked && styles.row,
        { backgroundColor: colors.surface, width },
      ]}
    >
      <ReportedPreview
        screen={screen}
        width={
          isStacked ? width - 2 * spacing.md : width * ROW_PREVIEW_WIDTH_RATIO
        }
      />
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
        <ScreenStatusChips screen={screen} />
      </View>
    </Touchable>
  );
}

export const PairedScreenCard = memo(ScreenCard);

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  row: { alignItems: "center", flexDirection: "row" },
  details: { flexShrink: 1 },
});
