import { createFakeBackend } from "../../dev/backend/fakeBackend";
import { describeBackend } from "./conformance/suite";

describeBackend("the fake backend", (now) => {
  const after = (ms, callback) => setTimeout(callback, ms);
  const { connect } = createFakeBackend({ clock: { now, after } });
  return { connect, close() {} };
});
