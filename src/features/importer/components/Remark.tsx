import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";
import { layoutStyles } from "../../../components/layoutStyles";
import { getToneColors, type Tone } from "../../../components/tone";

interface Props {
  icon: IconName;
  tone?: Tone;
  children: string;
}

export function Remark({ icon, tone = "muted", children }: Props) {
  const { foreground } = getToneColors(useAppTheme().colors, tone);
  return (
    <View style={styles.remark}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={foreground} />
      </View>
      <AppText tone={tone} style={layoutStyles.fill}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: "row", gap: spacing.sm },
  icon: { paddingTop: spacing.xxs },
});
