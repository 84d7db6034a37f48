import { checkProject } from "./checkProject";
import { loadProject } from "./loadProject";

async function main() {
  const project = await loadProject();
  const errors = checkProject(project);
  if (errors.length > 0) throw new Error(errors.join("\n"));
  console.log("The static checks of android/ and ios/ passed.");
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
