import { checkProject } from "../../scripts/checkNative/checkProject";
import { loadProject } from "../../scripts/checkNative/loadProject";

let project;
beforeAll(async () => {
  project = await loadProject();
});

function checkWithReplacement(pathSuffix, search, replacement) {
  const files = project.files.map((file) =>
    file.path.endsWith(`/${pathSuffix}`)
      ? { ...file, text: file.text.replace(search, replacement) }
      : file,
  );
  return checkProject({ ...project, files }).join("\n");
}

test("reports no error for the unmodified project", () => {
  expect(checkProject(project)).toEqual([]);
});

test.each([
  ["DeviceClockModule.kt", "monotonic()", "monotonic("],
  ["AlarmStore.swift", "load() throws", "load( throws"],
  ["Theme.swift", /}\s*$/, ""],
  ["AndroidManifest.xml", "</application>", ""],
  ["SocialClock/Info.plist", "<key>UIAppFonts</key>", ""],
  ["Localizable.xcstrings", '"strings":', '"strings"'],
  ["project.pbxproj", "objects = {", "objects = "],
])("reports a syntax error in %s", (fileName, search, replacement) => {
  expect(checkWithReplacement(fileName, search, replacement)).toContain(
    `${fileName}: cannot be parsed`,
  );
});

test.each`
  fileName                        | search                          | replacement              | expectedError
  ${"AndroidManifest.xml"}        | ${".MainActivity"}              | ${".Missing"}            | ${"app.socialclock.Missing is not declared"}
  ${"SocialClockPackage.kt"}      | ${"clock.DeviceClockModule"}    | ${"clock.Missing"}       | ${"app.socialclock.clock.Missing is not declared"}
  ${"notificationContent.ts"}     | ${".RingingActivity"}           | ${".Missing"}            | ${"app.socialclock.ringing.Missing is not declared"}
  ${"AndroidManifest.xml"}        | ${"@string/app_name"}           | ${"@string/absent"}      | ${"resource string/absent does not exist"}
  ${"BackstopActivity.kt"}        | ${"R.layout.backstop"}          | ${"R.layout.absent"}     | ${"resource layout/absent does not exist"}
  ${"DeviceClockModule.kt"}       | ${"fun bootId()"}               | ${"fun bootId(id: Int)"} | ${"bootId() is not implemented"}
  ${"SocialClockPackage.kt"}      | ${"NativeDeviceClockSpec.NAME"} | ${'"Other"'}             | ${"no package registers NativeDeviceClockSpec.NAME"}
  ${"RCTNativeIosApplication.mm"} | ${"(BOOL)disabled"}             | ${"(id)disabled"}        | ${"setIdleTimerDisabled:(BOOL)disabled is not implemented"}
  ${"RCTNativeDeviceClock.mm"}    | ${'@"DeviceClock"'}             | ${'@"Other"'}            | ${'expected to contain return @"DeviceClock"'}
  ${"SoundConverterModule.swift"} | ${"outputPath: String"}         | ${"to: String"}          | ${"Swift does not export [SoundConverterModule convertSound:outputPath:"}
  ${"SceneDelegate.swift"}        | ${"class SceneDelegate"}        | ${"class Other"}         | ${'class "SceneDelegate" is not in SocialClock'}
  ${"SocialClock/Info.plist"}     | ${"NSAlarmKitUsageDescription"} | ${"Other"}               | ${'key "NSAlarmKitUsageDescription" is not in SocialClock'}
  ${"SocialClock/Info.plist"}     | ${"Outfit-Light.ttf"}           | ${"Missing.ttf"}         | ${'font file "Missing.ttf" is not in SocialClock'}
  ${"Theme.swift"}                | ${"Outfit-Medium"}              | ${"Outfit-Light"}        | ${'font "Outfit-Light" is not in SocialClockWidgets'}
  ${"Theme.swift"}                | ${'"Card"'}                     | ${'"NightBlue"'}         | ${'asset "NightBlue" is not in SocialClockWidgets'}
  ${"SnapshotEntryView.swift"}    | ${"Open the app to update"}     | ${"Missing"}             | ${'string "Missing" is not in SocialClockWidgets'}
  ${"WidgetSnapshot.swift"}       | ${"SnapshotStorage"}            | ${"AlarmStore"}          | ${'type "AlarmStore" is not in SocialClockWidgets'}
  ${"Localizable.xcstrings"}      | ${'"ja"'}                       | ${'"fr"'}                | ${"has no ja value"}
  ${"WidgetSnapshot.ts"}          | ${"periodFirst:"}               | ${"other:"}              | ${'"periodFirst" is not in the TypeScript model'}
`(
  "reports $expectedError",
  ({ fileName, search, replacement, expectedError }) => {
    expect(checkWithReplacement(fileName, search, replacement)).toContain(
      expectedError,
    );
  },
);

test.each([
  "assets/sounds/harp.wav",
  "ios/SocialClock/SocialClock.entitlements",
  "ios/SocialClock/Images.xcassets/AppIcon.appiconset/AppIcon.png",
])("reports that %s is missing", (deletedPath) => {
  const files = project.files.filter(({ path }) => path !== deletedPath);
  expect(checkProject({ ...project, files })).toEqual([
    `${deletedPath}: is referenced but does not exist`,
  ]);
});

test("reports a Swift file that no target compiles", () => {
  const files = [
    ...project.files,
    { path: "ios/New.swift", text: "let a = 1" },
  ];
  expect(checkProject({ ...project, files })).toEqual([
    "ios/New.swift: is not in any Xcode target",
  ]);
});

test("reports an iOS module that package.json does not register", () => {
  expect(checkProject({ ...project, iosModuleClasses: {} })).toContain(
    "package.json: modulesProvider has no entry for AlarmKitIOS",
  );
});

test("reports a native dependency that is not autolinked", () => {
  const autolinking = { ...project.autolinking, dependencies: {} };
  expect(checkProject({ ...project, autolinking })).toContain(
    "react-native.config.js: @notifee/react-native must be linked on ios",
  );
});
