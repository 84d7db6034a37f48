import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCore } from "../../../hooks/useCore";
import { useToast } from "../../../hooks/useFeedback";
import type { ScreenProps } from "../../../models/routes";
import { CodeForm } from "../components/CodeForm";
import { JoinPreview } from "../components/JoinPreview";
import type { Invitation } from "../services/membership";

function JoinSteps({ route, navigation }: ScreenProps<"Join">) {
  const { t } = useTranslation();
  const { store } = useCore();
  const toast = useToast();
  const [invitation, setInvitation] = useState<Invitation>();

  function open({ id }: Invitation) {
    if (navigation.isFocused())
      navigation.replace("GroupDetail", { groupId: id });
  }

  function consider(found: Invitation) {
    if (!store.get().groups[found.id]) return setInvitation(found);
    toast({ text: t("groups.join.already") });
    open(found);
  }

  return invitation ? (
    <JoinPreview invitation={invitation} onJoined={() => open(invitation)} />
  ) : (
    <CodeForm linkedCode={route.params?.code ?? ""} onFound={consider} />
  );
}

export function JoinScreen(props: ScreenProps<"Join">) {
  // A second link starts the steps afresh.
  return <JoinSteps key={props.route.params?.code} {...props} />;
}
