import { compareByName } from "../../../src/features/alarms/services/members";

test("numbers in member names sort by value", () => {
  const members = ["Crew 10", "crew 2", "Crew 1"].map((displayName) => ({
    displayName,
  }));

  const names = members
    .sort(compareByName)
    .map(({ displayName }) => displayName);

  expect(names).toEqual(["Crew 1", "crew 2", "Crew 10"]);
});
