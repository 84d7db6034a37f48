import { wallTimeOf } from "@social-clock/contract";

import type { AppView, PhoneTrace, TraceEvent } from "./oracle/trace";
import type { CheckedRun, SearchResult } from "./search";

interface LogLine {
  at: number;
  text: string;
}

const formatTime = (at: number) => new Date(at).toISOString().slice(5, 23);

/** Keeps the first four digits of each UUID. */
const shortenIds = (text: string) =>
  text.replace(/([\da-f]{4})[\da-f]{4}(-[\da-f]{4}){3}-[\da-f]{12}/g, "$1");

function formatView({ alarms, countdowns, zone }: AppView): string {
  const alarmTexts = Object.values(alarms).map((alarm) =>
    [
      alarm.id,
      alarm.groupId && "shared",
      `v${alarm.version}`,
      wallTimeOf(alarm),
      alarm.groupZone,
      !alarm.enabled && "off",
    ]
      .filter(Boolean)
      .join(" "),
  );
  const countdownTexts = Object.values(countdowns).map(
    ({ id, version, state }) => `${id} v${version} ${state}`,
  );
  return `app in ${zone} displays [${[...alarmTexts, ...countdownTexts].join(", ")}]`;
}

function formatEvent(event: TraceEvent): string | null {
  switch (event.type) {
    case "view":
      return formatView(event.view);
    case "device":
      return `device ${JSON.stringify(event.device)}`;
    case "fault":
      return `${event.kind} ${event.call ?? ""}`;
    case "press":
      return `press ${event.action} on ${event.sourceId}:${event.key}`;
    default:
      return null;
  }
}

/** Omits an event whose text equals that of the previous one. */
function listPhoneLines({ events, sounds }: PhoneTrace): LogLine[] {
  const eventLines = events
    .flatMap((event) => {
      const text = formatEvent(event);
      return text ? { at: event.at, text: `  ${text}` } : [];
    })
    .filter((line, index, lines) => line.text !== lines[index - 1]?.text);
  const soundLines = sounds.map(({ sourceId, key, by, from, until }) => ({
    at: from,
    text: `  sound of ${sourceId}:${key} by ${by} for ${until - from} ms`,
  }));
  return [...eventLines, ...soundLines];
}

/** The first violation, after a log of all steps and of the affected phone's events up to that time. */
export function formatFailure({
  scenario,
  stepTimes,
  trace,
  violations,
}: CheckedRun): string {
  const [violation] = violations;
  if (!violation) return "No violation.";
  const phone = trace.phones.find(({ name }) => name === violation.phoneName);
  const stepLines = scenario.steps.map(
    ({ phoneIndex, name, params }, index) => ({
      at: stepTimes[index] ?? trace.until,
      text: `phone ${phoneIndex} ${name} ${JSON.stringify(params ?? {})}`,
    }),
  );
  const log = [...stepLines, ...(phone ? listPhoneLines(phone) : [])]
    .filter(({ at }) => at <= violation.at)
    .sort((a, b) => a.at - b.at)
    .map(({ at, text }) => `${formatTime(at)} ${text}`);
  const { rule, at, phoneName = "all phones", detail } = violation;
  return shortenIds(
    [
      ...log,
      `Violation: ${rule} at ${formatTime(at)} on ${phoneName}: ${detail}`,
    ].join("\n"),
  );
}

export function formatTotals({
  scenarioCount,
  phoneDays,
  failureCount,
}: SearchResult): string {
  return `${Math.floor(phoneDays)} phone-days in ${scenarioCount} scenarios, ${failureCount} with a violation`;
}

export function formatSummary(result: SearchResult): string {
  const counterLines = [...result.counters]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, value]) => `${String(value).padStart(9)}  ${name}`);
  return [...counterLines, formatTotals(result)].join("\n");
}
