import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";

let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(`${tmpdir()}/ios-build-`);
  fs.mkdirSync(`${rootDirectory}/ios/SocialClock`, { recursive: true });
  fs.mkdirSync(`${rootDirectory}/SocialClock.app`);
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

/** Returns the exit code. */
function runScript(fileName, configuration = "Release") {
  const env = {
    PATH: process.env.PATH,
    CONFIGURATION: configuration,
    SRCROOT: `${rootDirectory}/ios`,
    TARGET_BUILD_DIR: rootDirectory,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: "SocialClock.app",
  };
  return spawnSync(`ios/Scripts/${fileName}`, { env }).status;
}

test.each([
  ["Release", "SERVER_URL=https://clock.invalid", 0],
  ["Release", 'export SERVER_URL="https://clock.invalid"', 0],
  ["Release", "SERVER_URL=http://clock.invalid", 1],
  ["Release", "# SERVER_URL=https://clock.invalid", 1],
  ["Debug", "SERVER_URL=http://clock.invalid", 0],
])(
  "a %s build with %s exits with %i",
  (configuration, dotEnv, expectedCode) => {
    fs.writeFileSync(`${rootDirectory}/.env`, dotEnv);
    expect(runScript("check-server-url.sh", configuration)).toBe(expectedCode);
  },
);

test("a build without a Firebase configuration succeeds", () => {
  expect(runScript("copy-firebase-config.sh")).toBe(0);
});

test("a Firebase configuration is copied into the app", () => {
  fs.writeFileSync(
    `${rootDirectory}/ios/SocialClock/GoogleService-Info.plist`,
    "",
  );
  runScript("copy-firebase-config.sh");
  expect(fs.readdirSync(`${rootDirectory}/SocialClock.app`)).toEqual([
    "GoogleService-Info.plist",
  ]);
});
