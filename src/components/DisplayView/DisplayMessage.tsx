import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { FittedText } from "./FittedText";
import type { Size } from "./fitText";

interface Props extends Size {
  title: string;
  message: string;
}

/** Takes the countdown's area when there is nothing to count. */
export function DisplayMessage({ title, message, width, height }: Props) {
  const { colors } = useAppTheme();
  const titleHeight = Math.min(height * 0.42, width * 0.19);
  return (
    <View style={[styles.box, { width, height }]}>
      <FittedText
        isCentered
        text={title}
        width={width}
        height={titleHeight}
        maxFontSize={titleHeight * 0.8}
        color={colors.onSurface}
      />
      <FittedText
        isCentered
        text={message}
        weight="regular"
        width={width}
        height={titleHeight * 0.7}
        maxFontSize={titleHeight * 0.28}
        color={colors.onSurfaceVariant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
});
