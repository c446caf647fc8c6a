import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Chip } from "../../../components/Chip";

const STARTER_NAMES = ["stop", "weather", "medical", "evacuate"] as const;

interface Props {
  text: string;
  onChangeText(text: string): void;
}

/** A chip replaces the starting text at the head of `text`, and keeps what the operator typed after it. */
export function StarterChips({ text, onChangeText }: Props) {
  const { t } = useTranslation("emergency");
  const starters = STARTER_NAMES.map((name) => ({
    label: t(`starter.${name}.label`),
    text: t(`starter.${name}.text`),
  }));
  const currentStarter = starters.find((starter) =>
    text.startsWith(starter.text),
  );
  const typedText = text.slice(currentStarter?.text.length).trim();
  return (
    <View style={styles.chips}>
      {starters.map((starter) => (
        <Chip
          key={starter.label}
          label={starter.label}
          onPress={() => onChangeText(`${starter.text} ${typedText}`.trim())}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
});
