import { DisplayName, GroupName, limits } from "@social-clock/contract";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import { Button } from "../../../components/Button";
import { FailureText } from "../../../components/FailureText";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import { createFormResolver } from "../../../hooks/createFormResolver";
import { useCore } from "../../../hooks/useCore";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSubmit } from "../../../hooks/useSubmit";
import type { ScreenProps } from "../../../models/routes";
import { WhatTheySee } from "../components/WhatTheySee";
import { useMyName } from "../hooks/useMyName";

const NewGroup = v.object({ name: GroupName, myName: DisplayName });

export function GroupCreateScreen({ navigation }: ScreenProps<"GroupCreate">) {
  const { t } = useTranslation();
  const core = useCore();
  const myName = useMyName();
  // One id for every try, so that a lost reply cannot make two groups.
  const [id] = useState(core.newId);
  const form = useForm({
    defaultValues: { name: "", myName: myName.known },
    resolver: createFormResolver(NewGroup),
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const { busy, failure, submit } = useSubmit(form, async (values) => {
    await myName.save(values.myName);
    await core.sync.call("createGroup", { id, name: values.name });
    release();
    if (navigation.isFocused())
      navigation.replace("GroupDetail", { groupId: id });
  });

  return (
    <Screen
      title={t("groups.create.title")}
      testID="group-create"
      footer={
        <>
          <FailureText>{failure}</FailureText>
          <Button
            kind="main"
            label={t("groups.create.confirm")}
            busy={busy}
            onPress={submit}
            testID="group-create-confirm"
          />
        </>
      }
    >
      <QuietText>{t("groups.create.hint")}</QuietText>
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t("groups.name")}
        limit={limits.groupNameLength}
        returnKeyType={myName.known ? "done" : "next"}
        onSubmitEditing={myName.known ? submit : () => form.setFocus("myName")}
        testID="group-name"
      />
      {!myName.known && (
        <TextField
          {...myName.field}
          control={form.control}
          onSubmitEditing={submit}
        />
      )}
      <WhatTheySee />
    </Screen>
  );
}
