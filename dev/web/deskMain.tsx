import { clear } from "idb-keyval";
import { createRoot } from "react-dom/client";

import { chosenBackend } from "./backends";
import { Desk } from "./Desk";

async function main() {
  // Before any phone runs, so that none writes its data back.
  if (window.location.search === "?reset") {
    await clear();
    localStorage.clear();
    window.history.replaceState(null, "", "./");
  }
  createRoot(document.body.appendChild(document.createElement("div"))).render(
    <Desk backend={await chosenBackend()} />,
  );
}

main();
