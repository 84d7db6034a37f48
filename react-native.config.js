const { existsSync } = require("node:fs");
const path = require("node:path");

const firebaseFiles = {
  android: "android/app/google-services.json",
  ios: "ios/SocialClock/GoogleService-Info.plist",
};

/** Firebase's build steps fail without its configuration file, so it is linked only where that exists. */
const platforms = Object.fromEntries(
  Object.entries(firebaseFiles)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
