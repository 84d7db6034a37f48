import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const neverShipped = ["dev", "__tests__", "bench", "scripts", "server"];

const compilers: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};
const hermesc = path.resolve(
  "node_modules/hermes-compiler/hermesc",
  compilers[process.platform] ?? "linux64-bin/hermesc",
);

function run(command: string, args: string) {
  execFileSync(command, args.split(" "), {
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function strayFiles(sourceMap: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMap, "utf8"),
  );
  return sources
    .map((source) => path.relative(".", source))
    .filter((file) =>
      neverShipped.some((folder) => file.startsWith(folder + path.sep)),
    );
}

mkdirSync("dist", { recursive: true });
for (const platform of ["android", "ios"]) {
  const script = `dist/${platform}.bundle`;
  const bytecode = `dist/${platform}.hbc`;
  run(
    process.execPath,
    `node_modules/react-native/cli.js bundle --platform ${platform} --entry-file index.js ` +
      `--dev false --minify false --bundle-output ${script} --sourcemap-output ${script}.map`,
  );

  const stray = strayFiles(`${script}.map`);
  if (stray.length > 0) {
    console.error(
      `${script} holds files that must not ship:\n${stray.join("\n")}`,
    );
    process.exit(1);
  }

  run(
    hermesc,
    `-w -O -emit-binary -output-source-map -out ${bytecode} ${script}`,
  );
  const { size } = statSync(bytecode);
  console.log(`${bytecode}  ${(size / 1e6).toFixed(2)} MB (${size} bytes)`);
}
