import { useState } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";

interface Props {
  name: string;
  license: string;
  text: string;
}

export function LicenseRow({ name, license, text }: Props) {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        description={license}
        isExpanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            color={colors.onSurfaceVariant}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText
          selectable
          variant="bodySmall"
          tone="muted"
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.base },
});
