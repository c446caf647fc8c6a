import auth from "./locales/en/auth.json";
import common from "./locales/en/common.json";
import cues from "./locales/en/cues.json";
import display from "./locales/en/display.json";
import emergency from "./locales/en/emergency.json";
import freeTimer from "./locales/en/freeTimer.json";
import help from "./locales/en/help.json";
import importer from "./locales/en/importer.json";
import lockScreen from "./locales/en/lockScreen.json";
import pairedScreens from "./locales/en/pairedScreens.json";
import report from "./locales/en/report.json";
import run from "./locales/en/run.json";
import runningOrder from "./locales/en/runningOrder.json";
import settings from "./locales/en/settings.json";
import shows from "./locales/en/shows.json";
import sync from "./locales/en/sync.json";

export const englishResources = {
  auth,
  common,
  cues,
  display,
  emergency,
  freeTimer,
  help,
  importer,
  lockScreen,
  pairedScreens,
  report,
  run,
  runningOrder,
  settings,
  shows,
  sync,
};
