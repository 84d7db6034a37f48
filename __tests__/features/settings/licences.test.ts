import { dependencies } from "../../../package.json";
import { getLicenceEntries } from "../../../src/features/settings/services/licences";

const entries = [
  ...getLicenceEntries("assets"),
  ...getLicenceEntries("libraries"),
];

test("`npm run licences` has listed every dependency", () => {
  const listedNames = entries.map(({ name }) => name);
  const missingNames = Object.keys(dependencies).filter(
    (name) => !name.startsWith("@social-clock/") && !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});

test("every entry has a notice and a licence text", () => {
  expect(entries.filter(({ notice, text }) => !notice || !text)).toEqual([]);
});

test("every BSD entry reproduces its copyright notice, as that licence requires", () => {
  const bsdEntries = entries.filter(({ licenceId }) =>
    licenceId.startsWith("BSD"),
  );
  expect(bsdEntries.map(({ name }) => name)).toContain("SocketRocket");
  expect(
    bsdEntries.filter(({ notice }) => !notice.startsWith("Copyright")),
  ).toEqual([]);
});
