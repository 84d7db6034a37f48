import { Portal } from "react-native-paper";

import { DialogBackground } from "../components/DialogBackground";
import type { Core } from "../core/core";
import { RingingCover } from "../features/ringing/components/RingingCover";
import { useSelector } from "../hooks/useSelector";
import { RootNavigator } from "../navigation/RootNavigator";
import { AppProvider } from "./AppProvider";
import { QuestionHost, ToastHost } from "./Feedback";

function Screens() {
  if (useSelector((state) => state.live.storage === "loading")) return null;
  // Dialogs get a host of their own here, so that a ring covers them too.
  return (
    <Portal.Host>
      <DialogBackground>
        <RootNavigator />
      </DialogBackground>
      <ToastHost />
      <QuestionHost />
    </Portal.Host>
  );
}

export function App({ core }: { core: Core }) {
  return (
    <AppProvider core={core}>
      <RingingCover>
        <Screens />
      </RingingCover>
    </AppProvider>
  );
}
