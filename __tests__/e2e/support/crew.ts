import { addMember } from "./groupFixtures";

const givenNames =
  "Amira Ben Chloé Dmitri Elif Femi Greta Hiro Inês Jonas".split(" ");
const familyNames = "Adler Okafor Sato Novak Rossi".split(" ");

/** Adds `memberCount` members (at most 50) that have no phone, and act through the API. */
export async function addCrew(stage, group, memberCount: number) {
  const members = [];
  for (let index = 0; index < memberCount; index++) {
    const name = `${givenNames[index % 10]} ${familyNames[Math.floor(index / 10)]}`;
    members.push(await addMember(stage, group, name));
  }
  return members;
}

/** Posts `member`'s response to the ring of `alarm` on Monday 11 January at 07:00 in Berlin. */
export function postResponse(member, alarm, action: string) {
  const dueAt = Date.parse("2027-01-11T07:00+01:00");
  return member.call("postResponse", {
    groupId: alarm.groupId,
    alarmId: alarm.id,
    date: "2027-01-11",
    wallTime: "07:00",
    dueAt,
    at: dueAt,
    action,
  });
}

/** Reports `alarm` as armed on `member`'s device, unless `overrides` say otherwise. */
export function putReport(member, alarm, overrides = {}) {
  return member.call("putReport", {
    groupId: alarm.groupId,
    zone: "Europe/Berlin",
    armedThrough: alarm.revision,
    held: [],
    unarmed: [],
    blocker: null,
    ...overrides,
  });
}
