import type { Files } from "../files";
import { toFileUri } from "./fileUri";

const timeoutMs = 120_000;

/** Not the file library's uploader: on Android it writes one byte for each character of a field. */
export const upload: Files["upload"] = ({
  url,
  headers,
  fields,
  file,
  onProgress,
}) =>
  new Promise((resolve, reject) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
      form.append(name, value);
    form.append("file", {
      uri: toFileUri(file.path),
      name: file.name,
      type: "application/octet-stream",
    });

    const request = new XMLHttpRequest();
    request.open("POST", url);
    request.timeout = timeoutMs;
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error("The upload failed"));
    request.ontimeout = () => reject(new Error("The upload timed out"));
    request.send(form);
  });
