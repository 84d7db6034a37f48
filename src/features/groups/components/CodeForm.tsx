import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import { describeFailure } from "../../../core/failure";
import { useCore } from "../../../hooks/useCore";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSubmit } from "../../../hooks/useSubmit";
import { type Invitation, readInvitation } from "../services/membership";

interface CodeFormProps {
  /** From a link; it is looked up at once. */
  linkedCode: string;
  onFound(invitation: Invitation): void;
}

export function CodeForm({ linkedCode, onFound }: CodeFormProps) {
  const { t } = useTranslation();
  const core = useCore();
  const form = useForm({ defaultValues: { code: linkedCode } });
  const releaseLeaveGuard = useLeaveGuard(form.formState.isDirty);
  const { busy, submit } = useSubmit(form, async ({ code }) => {
    try {
      const invitation = await readInvitation(core, code);
      releaseLeaveGuard();
      onFound(invitation);
    } catch (error) {
      form.setError("code", { message: describeFailure(t, error) });
    }
  });

  const lookUp = useEffectEvent(submit);
  useEffect(() => {
    if (linkedCode) lookUp();
  }, [linkedCode]);

  return (
    <Screen
      title={t("groups.join.title")}
      testID="join"
      footer={
        <Button
          kind="main"
          label={t("groups.join.continue")}
          busy={busy}
          onPress={submit}
          testID="join-continue"
        />
      }
    >
      <QuietText>{t("groups.join.hint")}</QuietText>
      <TextField
        autoFocus={!linkedCode}
        control={form.control}
        name="code"
        label={t("groups.invite.code")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
        testID="join-code"
      />
    </Screen>
  );
}
