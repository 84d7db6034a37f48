import { de } from "../../../src/core/i18n/locales/de";
import { en } from "../../../src/core/i18n/locales/en";
import { ja } from "../../../src/core/i18n/locales/ja";

const pluralSuffix = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const listKeys = (messages) => flattenMessages(messages).map(([key]) => key);

/** The English keys, with each plural expanded to the categories of `language`. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = listKeys(en).flatMap((key) =>
    pluralSuffix.test(key)
      ? pluralCategories.map((name) => key.replace(pluralSuffix, `_${name}`))
      : [key],
  );
  return [...new Set(keys)];
}

const listPlaceholders = (text) =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();

it.each(Object.entries({ en, de, ja }))(
  "%s has every key, in each plural category of the language",
  (language, messages) => {
    expect(listKeys(messages).sort()).toEqual(
      listExpectedKeys(language).sort(),
    );
  },
);

it.each(Object.entries({ de, ja }))(
  "%s uses the placeholders of the English text",
  (_language, messages) => {
    const englishTexts = Object.fromEntries(flattenMessages(en));
    const mismatches = flattenMessages(messages).filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(englishTexts[key]).join(),
    );
    expect(mismatches).toEqual([]);
  },
);
