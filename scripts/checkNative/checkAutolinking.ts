import type { PlatformName, Project } from "./project";

const firebaseConfigPaths = {
  android: "android/app/google-services.json",
  ios: "ios/SocialClock/GoogleService-Info.plist",
};

function checkPlatform(project: Project, platform: PlatformName): string[] {
  const hasFirebaseConfig = project.files.some(
    ({ path }) => path === firebaseConfigPaths[platform],
  );
  return project.nativeDependencies[platform].flatMap((name) => {
    const dependency = project.autolinking.dependencies[name];
    const isLinked = Boolean(dependency?.platforms[platform]);
    const isExpected =
      hasFirebaseConfig || !name.startsWith("@react-native-firebase/");
    if (isLinked === isExpected) return [];
    const requirement = isExpected ? "must" : "must not";
    return `react-native.config.js: ${name} ${requirement} be linked on ${platform}`;
  });
}

/** Every native dependency must be linked, and Firebase only where its configuration file exists. */
export function checkAutolinking(project: Project): string[] {
  return [
    ...checkPlatform(project, "android"),
    ...checkPlatform(project, "ios"),
  ];
}
