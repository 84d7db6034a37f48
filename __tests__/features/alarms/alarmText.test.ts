import { createI18n } from "../../../src/core/i18n/createI18n";
import { createFormat } from "../../../src/core/time/format";
import {
  describeDays,
  describeInstant,
  describeWait,
} from "../../../src/features/alarms/services/alarmText";

const now = Date.parse("2027-01-11T06:00+01:00");

function createFormatContext(locale = "en") {
  const { t } = createI18n(locale);
  return {
    t,
    format: createFormat(t, true),
    zone: "Europe/Berlin",
    firstWeekday: 1,
    now,
  };
}

test.each([
  ["en", [], "Once"],
  ["en", [0, 1, 2, 3, 4, 5, 6], "Every day"],
  ["en", [0, 1, 2, 3, 4], "Sun–Thu"],
  ["en", [1, 2, 3, 5], "Mon–Wed, Fri"],
  ["de", [1, 2, 3, 4, 5], "Mo–Fr"],
  ["ja", [0, 6], "土、日"],
])(
  "in %s the weekdays %j are described as %s",
  (locale, days, expectedText) => {
    expect(describeDays(createFormatContext(locale), days)).toBe(expectedText);
  },
);

test.each([
  [1, "1 minute"],
  [3599, "1 hour"],
  [26_400, "7 h 20 min"],
  [90_000, "1 d 1 h"],
])("a wait of %i seconds is described as %s", (seconds, expectedText) => {
  expect(describeWait(createFormatContext(), now + seconds * 1000)).toBe(
    expectedText,
  );
});

test.each([
  ["2027-01-10T23:59+01:00", "Yesterday 23:59"],
  ["2027-01-12T00:00+01:00", "Tomorrow 00:00"],
  ["2027-01-17T07:00+01:00", "Sun 07:00"],
  ["2027-01-18T07:00+01:00", "Mon, Jan 18, 07:00"],
  ["2028-01-10T07:00+01:00", "Mon, Jan 10, 2028, 07:00"],
])("the instant %s is described as %s", (instant, expectedText) => {
  expect(describeInstant(createFormatContext(), Date.parse(instant))).toBe(
    expectedText,
  );
});
