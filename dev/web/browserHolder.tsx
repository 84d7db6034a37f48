import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";

import type { Holder } from "../phone/appServices";
import type { Phone } from "../phone/phone";
import { permissionNames } from "./permissionNames";
import { DatePicker, TimePicker } from "./Pickers";

/** One of the OS's own dialogs. Gives the button that closed it. */
function ask(
  title: string,
  content: ReactNode,
  buttons: string[],
): Promise<string> {
  const host = document.body.appendChild(document.createElement("div"));
  const root = createRoot(host);
  return new Promise<string>((resolve) =>
    root.render(
      <dialog
        className="system"
        data-testid="system-dialog"
        ref={(dialog) => dialog?.showModal()}
        onClose={(event) => resolve(event.currentTarget.returnValue)}
      >
        <form method="dialog">
          <h2>{title}</h2>
          <p data-testid="system-content">{content}</p>
          <footer>
            {buttons.map((button) => (
              <button key={button} value={button}>
                {button}
              </button>
            ))}
          </footer>
        </form>
      </dialog>,
    ),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}

/** Whoever sits at the browser holds the phone. */
export function createBrowserHolder(phone: () => Phone): Holder {
  return {
    TimePicker,
    DatePicker,
    pickFile: (kind) =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), {
          type: "file",
          accept: kind === "audio" ? "audio/*" : "",
        });
        input.onchange = input.oncancel = async () => {
          const file = input.files?.[0];
          resolve(
            file
              ? {
                  name: file.name,
                  bytes: new Uint8Array(await file.arrayBuffer()),
                }
              : null,
          );
        };
        input.click();
      }),
    async share(item) {
      const content =
        "text" in item ? (
          item.text
        ) : (
          <a
            download={item.name}
            href={URL.createObjectURL(new Blob([Uint8Array.from(item.bytes)]))}
          >
            {item.name}
          </a>
        );
      await ask("Share", content, ["Done"]);
    },
    async askForPermissions() {
      if (phone().data.permissions.notifications) return;
      const answer = await ask(
        "Notifications",
        "Allow Social Clock to send you notifications?",
        ["Don't allow", "Allow"],
      );
      if (answer === "Allow") phone().setPermission("notifications", true);
    },
    async openSettings(permission) {
      const answer = await ask(
        "System settings",
        `${permissionNames[permission]} for Social Clock`,
        ["Back", "Allow"],
      );
      if (answer === "Allow") phone().setPermission(permission, true);
    },
  };
}
