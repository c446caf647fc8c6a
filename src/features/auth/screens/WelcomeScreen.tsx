import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { radius, spacing } from "../../../app/spacing";
import { startedLocalTimerAtom } from "../../../atoms/startedLocalTimerAtom";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import { Logo } from "../../../components/Logo";
import { StartedTimerRow } from "../../../components/StartedTimerRow";
import { SessionEndingNotice } from "../components/SessionEndingNotice";

const COMPACT_HEIGHT = 600;

export function WelcomeScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const navigation = useNavigation();
  const startedTimer = useAtomValue(startedLocalTimerAtom);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const paneStyle = isLandscape && styles.landscapePane;
  return (
    <SafeAreaView style={layoutStyles.fill}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isLandscape && styles.landscapeContent,
        ]}
      >
        <View style={[styles.brand, paneStyle]}>
          <Logo size={height < COMPACT_HEIGHT ? 64 : 88} />
          <AppText
            role="heading"
            variant="displayLarge"
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {t("common:appName")}
          </AppText>
          <AppText variant="bodyLarge" tone="muted" style={styles.tagline}>
            {t("welcome.tagline")}
          </AppText>
        </View>
        <View style={[styles.actions, paneStyle]}>
          <SessionEndingNotice />
          <Button
            label={t("welcome.signIn")}
            variant="primary"
            onPress={() => navigation.navigate("SignIn")}
          />
          {startedTimer ? (
            <Card style={styles.timerCard}>
              <StartedTimerRow timer={startedTimer} />
            </Card>
          ) : (
            <Button
              label={t("welcome.freeTimer")}
              icon="timer-outline"
              onPress={() => navigation.navigate("FreeTimer")}
            />
          )}
          <Button
            label={t("welcome.useAsScreen")}
            icon="monitor"
            variant="text"
            onPress={() => navigation.navigate("EnterPairCode")}
          />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    flexGrow: 1,
    gap: spacing.lg,
    maxWidth: 480,
    padding: spacing.lg,
    width: "100%",
  },
  landscapeContent: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xxl,
    maxWidth: 840,
  },
  landscapePane: { flexBasis: 0, flexGrow: 1 },
  brand: { flexGrow: 1, gap: spacing.xs, justifyContent: "center" },
  name: { marginTop: spacing.md },
  tagline: { fontSize: 20, lineHeight: 28 },
  timerCard: { borderRadius: radius.button, paddingVertical: 0 },
  actions: { gap: spacing.md },
});
