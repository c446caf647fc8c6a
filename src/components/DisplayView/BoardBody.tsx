import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppTheme } from "../../app/theme";
import type { DisplayStage } from "../../models/protocol";
import { getStageActivity } from "../../models/stageActivity";
import { BoardCurrentSet } from "./BoardCurrentSet";
import { BoardLineup } from "./BoardLineup";
import { DisplayHeader } from "./DisplayHeader";
import type { DisplayLayout } from "./displayLayout";
import { DisplayMessage } from "./DisplayMessage";
import { FittedText } from "./FittedText";

interface Props {
  stage: DisplayStage;
  layout: DisplayLayout;
}

export function BoardBody({ stage, layout }: Props) {
  const { t } = useTranslation("display");
  const { colors } = useAppTheme();
  const { unit, body, isPortrait } = layout;
  const activity = getStageActivity(stage);
  const titleHeight = unit * 9;
  const subtitleHeight = unit * 5;
  const gap = unit * (isPortrait ? 4 : 2);
  const cardHeight = unit * (isPortrait ? 44 : 22);
  const mainHeight = body.height - titleHeight - subtitleHeight - gap;
  return (
    <>
      <DisplayHeader
        title={stage.name}
        width={body.width}
        height={titleHeight}
        fontSize={unit * 7}
        timeZone={stage.timeZone}
      />
      <FittedText
        text={stage.showName}
        weight="regular"
        width={body.width}
        height={subtitleHeight}
        maxFontSize={unit * 4}
        color={colors.onSurfaceVariant}
      />
      <View style={{ marginTop: gap }}>
        {activity.set === null ? (
          <DisplayMessage
            title={t(`${activity.kind}.title`)}
            message={t(`${activity.kind}.message`)}
            width={body.width}
            height={mainHeight}
          />
        ) : (
          <>
            <BoardCurrentSet
              activity={activity}
              timeZone={stage.timeZone}
              layout={layout}
              height={cardHeight}
            />
            <BoardLineup
              stage={stage}
              layout={layout}
              height={mainHeight - cardHeight}
            />
          </>
        )}
      </View>
    </>
  );
}
