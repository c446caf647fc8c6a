import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { displayTheme } from "../../../app/theme";
import { Button } from "../../../components/Button";
import { layoutStyles } from "../../../components/layoutStyles";
import { Screen } from "../../../components/Screen";
import { useAppServices } from "../../../hooks/useAppServices";
import { useKeepAwake } from "../../../hooks/useKeepAwake";
import {
  createLocalTimer,
  isLocalTimerStarted,
  type LocalTimer,
  pauseLocalTimer,
  startLocalTimer,
} from "../../../models/LocalTimer";
import { TimerCountdown } from "./TimerCountdown";

interface Props {
  timer: LocalTimer;
  onChange(timer: LocalTimer): void;
  onEdit(): void;
}

export function TimerView({ timer, onChange, onEdit }: Props) {
  const { t } = useTranslation("freeTimer");
  const { clock } = useAppServices().adapters;
  const navigation = useNavigation();
  const isRunning = timer.startedAtMs !== null;
  const isReset = !isLocalTimerStarted(timer);
  const toggleTimer = isRunning ? pauseLocalTimer : startLocalTimer;
  useKeepAwake(useIsFocused());

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarHidden: true });
    return () => navigation.setOptions({ statusBarHidden: false });
  }, [navigation]);

  return (
    <ThemeProvider theme={displayTheme}>
      <View style={styles.view}>
        <Screen
          title={t("title")}
          isScrollable={false}
          footer={
            <View style={styles.controls}>
              <Button
                label={t(isReset ? "edit" : "reset")}
                icon={isReset ? "dialpad" : "restore"}
                onPress={
                  isReset
                    ? onEdit
                    : () => onChange(createLocalTimer(timer.durationSeconds))
                }
                style={layoutStyles.fill}
              />
              <Button
                label={t(isRunning ? "pause" : "start")}
                icon={isRunning ? "pause" : "play"}
                variant={isRunning ? "tonal" : "primary"}
                onPress={() =>
                  onChange(toggleTimer(timer, clock.getWallTimeMs()))
                }
                style={layoutStyles.fill}
              />
            </View>
          }
        >
          <TimerCountdown timer={timer} />
        </Screen>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: displayTheme.colors.background, flex: 1 },
  controls: { flexDirection: "row", gap: spacing.sm },
});
