import { NativeModules } from "react-native";

import { createCrashReports } from "../../../../src/core/platform/device/crashReports";

let onReport;
const nextReport = () => new Promise((resolve) => (onReport = resolve));

Object.assign(NativeModules, {
  NativeRNFBTurboApp: {
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
      FIREBASE_RAW_JSON: "{}",
    }),
    addListener() {},
    removeListeners() {},
  },
  NativeRNFBTurboCrashlytics: {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    setAttribute: async () => {},
    recordErrorPromise: async (report) => onReport(report),
  },
});

const crashed = new Promise((resolve) => ErrorUtils.setGlobalHandler(resolve));
const crashReports = createCrashReports();

function saveLabel() {
  return new TypeError('Bad label "Mia\n    at the dentist (Mia:1:1)"');
}

test("a report has the error's class and frames, and none of its text", async () => {
  crashReports.record(saveLabel(), "store");
  const report = await nextReport();
  expect(report.message).toBe("TypeError in store");
  expect(report.frames.map(({ fn }) => fn)).toContain("saveLabel");
  expect(JSON.stringify(report)).not.toContain("Mia");
});

test("a thrown value is reported without its content", async () => {
  crashReports.record({ recoverySecret: "Mia" }, "import");
  expect(JSON.stringify(await nextReport())).not.toContain("Mia");
});

test("an uncaught error loses its text before Crashlytics or the native crash sees it", async () => {
  ErrorUtils.getGlobalHandler()(saveLabel(), true);
  expect(JSON.stringify(await nextReport())).not.toContain("Mia");
  expect((await crashed).message).toBe("TypeError in uncaught");
});
