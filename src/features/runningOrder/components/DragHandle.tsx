import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { useAppTheme } from "../../../app/theme";
import { Icon } from "../../../components/Icon";

/** Long enough that a scroll which starts on the handle lifts nothing. */
const LIFT_DELAY_MS = 120;

interface Props {
  artist: string;
  onLift(): void;
  style: StyleProp<ViewStyle>;
}

/** Screen readers skip it and use the row's Move up and Move down actions. */
export function DragHandle({ artist, onLift, style }: Props) {
  const { t } = useTranslation("runningOrder");
  const { colors } = useAppTheme();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      role="img"
      aria-label={t("row.drag", { artist })}
      delayLongPress={LIFT_DELAY_MS}
      onLongPress={() => {
        startDrag();
        onLift();
      }}
      style={style}
    >
      <Icon name="drag-horizontal-variant" color={colors.onSurfaceVariant} />
    </Pressable>
  );
}
