import { buildBundle } from "./buildBundle";

const unshippedPathPattern = /^(dev|__tests__|bench|scripts|server)\//;

for (const platform of ["android", "ios"] as const) {
  const { scriptPath, bytecodePath, bytecodeBytes, sourcePaths } =
    buildBundle(platform);
  const unshippedPaths = sourcePaths.filter((sourcePath) =>
    unshippedPathPattern.test(sourcePath),
  );
  if (unshippedPaths.length > 0) {
    console.error(
      `${scriptPath} contains files that must not ship:\n${unshippedPaths.join("\n")}`,
    );
    process.exit(1);
  }
  console.log(
    `${bytecodePath}  ${(bytecodeBytes / 1e6).toFixed(2)} MB (${bytecodeBytes} bytes)`,
  );
}
