import { createInstance, type i18n } from "i18next";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { ja } from "./locales/ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: "en",
    resources: {
      en: { translation: en },
      de: { translation: de },
      ja: { translation: ja },
    },
    initAsync: false,
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
