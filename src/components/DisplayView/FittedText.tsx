import { StyleSheet, Text, View } from "react-native";

import { fontFamilies } from "../../app/typography";
import { collapseWhiteSpace, fitText, type Size } from "./fitText";

interface Props extends Size {
  text: string;
  maxFontSize: number;
  color: string;
  weight?: keyof typeof fontFamilies;
  isCentered?: boolean;
}

/** Shows the whole of `text` in a fixed box, whatever the system's text scale. */
export function FittedText({
  text,
  width,
  height,
  maxFontSize,
  color,
  weight = "semiBold",
  isCentered = false,
}: Props) {
  const collapsedText = collapseWhiteSpace(text);
  return (
    <View style={[styles.box, { width, height }]}>
      <Text
        allowFontScaling={false}
        // fitText assumes greedy wrapping, which is not Android's default.
        textBreakStrategy="simple"
        style={[
          fitText(collapsedText, { width, height }, maxFontSize),
          { color, fontFamily: fontFamilies[weight] },
          isCentered && styles.centered,
        ]}
      >
        {collapsedText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  centered: { textAlign: "center" },
});
