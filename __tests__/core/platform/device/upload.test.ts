import { DeviceEventEmitter, NativeModules } from "react-native";

import { upload } from "../../../../src/core/platform/device/upload";

// A phone installs these as globals at start-up, which Jest's preset leaves out.
for (const name of ["FormData", "XMLHttpRequest"])
  global[name] = jest.requireActual(
    `react-native/Libraries/Network/${name}`,
  ).default;

const { sendRequest } = NativeModules.Networking;
const onProgress = jest.fn();
const emit = (event, ...values) =>
  DeviceEventEmitter.emit(event, [1, ...values]);

function start() {
  sendRequest.mockImplementationOnce((_request, started) => started(1));
  return upload({
    url: "https://clock.invalid/sounds",
    headers: { authorization: "Bearer t" },
    fields: { name: "Frühstück 朝" },
    file: { path: "/cache/picked.mp3", name: 'a"\r\n朝.mp3', sizeBytes: 4 },
    onProgress,
  });
}

test("fields go before the file, and a refusal comes back with its body", async () => {
  const reply = start();
  const { headers, data } = sendRequest.mock.lastCall[0];
  expect(headers).toEqual({ authorization: "Bearer t" });
  expect(data.formData).toMatchObject([
    { fieldName: "name", string: "Frühstück 朝" },
    { fieldName: "file", uri: "file:///cache/picked.mp3" },
  ]);
  expect(data.formData[1].headers["content-disposition"]).toMatch(
    /filename="[\w%.]+"$/,
  );

  emit("didSendNetworkData", 1, 4);
  emit("didReceiveNetworkResponse", 413, {}, "");
  emit("didReceiveNetworkData", "too large");
  emit("didCompleteNetworkResponse", "", false);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(await reply).toEqual({ status: 413, body: "too large" });
});

test.each([
  ["failed", false],
  ["timed out", true],
])("an upload that %s rejects", async (message, timedOut) => {
  const reply = start();
  emit("didCompleteNetworkResponse", "error", timedOut);
  await expect(reply).rejects.toThrow(message);
});
