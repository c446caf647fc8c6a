import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { englishResources } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

/** Components call `useTranslation`; code outside React calls `i18n.t`. */
export const i18n = createInstance({
  lng: "en",
  defaultNS: "common",
  resources: { en: englishResources },
  initAsync: false,
  // Strings are rendered as plain text, never as markup.
  interpolation: { escapeValue: false },
});

i18n.use(initReactI18next).init();
