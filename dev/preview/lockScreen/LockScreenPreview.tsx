import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { radius, spacing } from "../../../src/app/spacing";
import { darkTheme, displayTheme } from "../../../src/app/theme";
import { timeTextStyle } from "../../../src/app/typography";
import { AppText } from "../../../src/components/AppText";
import { Logo } from "../../../src/components/Logo";
import type { DeviceAdapters } from "../../../src/core/adapters/DeviceAdapters";
import { readFakeActivity } from "../../fakes/createFakeLiveCountdown";
import { ActivityCard } from "./ActivityCard";
import { type ActivityDrawing, getActivityDrawing } from "./activityDrawing";

const REDRAW_INTERVAL_MS = 200;

type Props = Pick<DeviceAdapters, "clock" | "storage">;

/** Draws what another window of this device last gave to the fake LiveCountdown. */
export function LockScreenPreview({ clock, storage }: Props) {
  const [drawing, setDrawing] = useState<ActivityDrawing | null>(null);

  useEffect(() => {
    const intervalId = setInterval(async () => {
      const activity = await readFakeActivity(storage);
      setDrawing(
        activity && !activity.isDismissed
          ? getActivityDrawing(activity, clock.getWallTimeMs())
          : null,
      );
    }, REDRAW_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, storage]);

  return (
    <ThemeProvider theme={darkTheme}>
      <ScrollView style={styles.wallpaper} contentContainerStyle={styles.phone}>
        {drawing ? (
          <>
            <View style={styles.compactIsland}>
              <Logo size={22} />
              <AppText tone={drawing.tone} style={styles.compactDigits}>
                {drawing.digits}
              </AppText>
            </View>
            <View style={styles.expandedIsland}>
              <ActivityCard drawing={drawing} isInIsland />
            </View>
            <View role="region" aria-label="Lock Screen" style={styles.card}>
              <ActivityCard drawing={drawing} isInIsland={false} />
            </View>
          </>
        ) : (
          <AppText variant="bodyLarge" tone="muted" style={styles.emptyText}>
            No countdown. In the app, start the free timer or a set on the
            pinned stage.
          </AppText>
        )}
        <AppText variant="bodySmall" tone="muted" style={styles.note}>
          Browser rendition of the Dynamic Island and the Lock Screen
        </AppText>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  wallpaper: { backgroundColor: "#0D1636" },
  phone: {
    alignSelf: "center",
    flexGrow: 1,
    gap: spacing.md,
    maxWidth: 430,
    padding: spacing.md,
    width: "100%",
  },
  compactIsland: {
    alignItems: "center",
    alignSelf: "center",
    backgroundColor: displayTheme.colors.background,
    borderRadius: radius.full,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    width: 240,
  },
  compactDigits: { ...timeTextStyle, fontSize: 16 },
  expandedIsland: {
    backgroundColor: displayTheme.colors.background,
    borderRadius: 40,
    padding: spacing.sm,
  },
  card: {
    backgroundColor: darkTheme.colors.surface,
    borderRadius: radius.card,
    marginTop: "auto",
  },
  emptyText: { marginVertical: "auto", textAlign: "center" },
  note: { textAlign: "center" },
});
