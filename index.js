import "intl-pluralrules";
import "react-native-get-random-values";

import { createElement } from "react";
import { AppRegistry, Platform } from "react-native";

import { createHttpBackend } from "./clients/httpBackend";
import { createSocketPush } from "./clients/socketPush";
import { createStoreBilling } from "./clients/storeBilling";
import { startApp } from "./src/app/startApp";
import { createPhone } from "./src/core/platform/device/createPhone";
import { readServerUrl } from "./src/core/platform/device/serverUrl";

/**
 * Loads the adapters of the current OS only, because each set requires its own native modules.
 * @param {import("./src/core/platform/device/phoneOs").OsContext} context
 */
function createOs(context) {
  if (Platform.OS === "ios") {
    const { createIos } = require("./src/core/platform/device/ios/createIos");
    return createIos(context);
  }
  const {
    createAndroid,
  } = require("./src/core/platform/device/android/createAndroid");
  const {
    renderNextAlarmWidget,
  } = require("./src/features/widgets/components/NextAlarmWidget");
  return createAndroid(context, renderNextAlarmWidget);
}

const phone = createPhone(createOs);
const serverUrl = readServerUrl(__DEV__);

const core = startApp({
  ...phone.services,
  backend: createHttpBackend(serverUrl, phone.services.files),
  push: createSocketPush(serverUrl, phone.services.keystore),
  billing: createStoreBilling(),
});
phone.listen(core.handle);

// A root is loaded when a window asks for it, so a ring or a sync in the background loads no screen.
AppRegistry.registerComponent("SocialClock", () => {
  const { App } = require("./src/app/App");
  return () => createElement(App, { core });
});
AppRegistry.registerComponent("SocialClockRinging", () => {
  const { LockScreenApp } = require("./src/app/LockScreenApp");
  return () => createElement(LockScreenApp, { core });
});
