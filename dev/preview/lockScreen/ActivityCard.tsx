import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../src/app/spacing";
import { darkTheme } from "../../../src/app/theme";
import { timeTextStyle } from "../../../src/app/typography";
import { AppText } from "../../../src/components/AppText";
import { Icon } from "../../../src/components/Icon";
import { Logo } from "../../../src/components/Logo";
import { ProgressBar } from "../../../src/components/ProgressBar";
import { SectionLabel } from "../../../src/components/SectionLabel";
import type { ActivityDrawing } from "./activityDrawing";

interface Props {
  drawing: ActivityDrawing;
  isInIsland: boolean;
}

/** The browser's rendition of `CountdownCardView` in ios/SetcallWidget. */
export function ActivityCard({ drawing, isInIsland }: Props) {
  const { content, tone } = drawing;
  const updatedCaption = (
    <AppText variant="bodySmall" tone="muted">
      {content.updatedCaption}
    </AppText>
  );
  return (
    <View style={styles.card}>
      {isInIsland && (
        <View style={styles.islandTop}>
          <Logo size={22} />
          {updatedCaption}
        </View>
      )}
      <View style={styles.header}>
        {!isInIsland && <Logo size={36} />}
        <View style={styles.names}>
          <SectionLabel numberOfLines={1}>{content.heading}</SectionLabel>
          <AppText variant="titleMedium" numberOfLines={1}>
            {content.title}
          </AppText>
        </View>
        <AppText
          role="timer"
          tone={tone === "running" ? "default" : tone}
          style={styles.digits}
        >
          {drawing.digits}
        </AppText>
      </View>
      <ProgressBar fraction={drawing.remainingFraction} tone={tone} />
      <View>
        <View style={styles.captions}>
          {content.pause && (
            <Icon
              name="pause"
              size={spacing.base}
              color={darkTheme.colors.onSurfaceVariant}
            />
          )}
          <AppText variant="bodySmall" tone="muted">
            {drawing.caption}
          </AppText>
          <AppText
            variant="bodySmall"
            tone="muted"
            numberOfLines={1}
            style={styles.nextCaption}
          >
            {content.nextCaption}
          </AppText>
        </View>
        {!isInIsland && updatedCaption}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, gap: spacing.sm, padding: spacing.base },
  header: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  islandTop: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
  names: { flex: 1 },
  digits: { ...timeTextStyle, fontSize: 44, lineHeight: 48 },
  captions: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  nextCaption: { flex: 1, textAlign: "right" },
});
