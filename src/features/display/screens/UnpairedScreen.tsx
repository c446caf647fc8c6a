import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import { displayTheme } from "../../../app/theme";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import type { RootScreenProps } from "../../../navigation/types";

/** Stays black, because the device may still be facing the stage. */
export function UnpairedScreen({ navigation }: RootScreenProps<"Unpaired">) {
  const { t } = useTranslation(["display", "common"]);
  return (
    <ThemeProvider theme={displayTheme}>
      <SafeAreaView style={styles.screen}>
        <EmptyState
          icon="link-variant-off"
          title={t("unpaired.title")}
          message={t("unpaired.message")}
          action={{
            label: t("unpaired.pairAgain"),
            icon: "dialpad",
            onPress: () =>
              navigation.reset({
                routes: [{ name: "Welcome" }, { name: "EnterPairCode" }],
              }),
          }}
        >
          <Button
            label={t("common:actions.done")}
            variant="text"
            onPress={() => navigation.replace("Welcome")}
          />
        </EmptyState>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: displayTheme.colors.background, flex: 1 },
});
