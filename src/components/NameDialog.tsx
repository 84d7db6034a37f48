import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import { createFormResolver } from "../hooks/createFormResolver";
import { useSubmit } from "../hooks/useSubmit";
import { useColors } from "../theme/theme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { FailureText } from "./FailureText";
import { TextField } from "./TextField";

interface NameDialogProps {
  title: string;
  label: string;
  name: string;
  schema: v.GenericSchema<string>;
  limit: number;
  /** "Save" unless given. */
  saveLabel?: string;
  /** If it rejects, the dialog stays open and says why. */
  onSave(name: string): Promise<unknown>;
  onClose(): void;
  testID: string;
  children?: ReactNode;
}

export function NameDialog({
  label,
  name,
  schema,
  limit,
  saveLabel,
  onSave,
  children,
  ...dialog
}: NameDialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const form = useForm({
    defaultValues: { name },
    resolver: createFormResolver(v.object({ name: schema })),
  });
  const { busy, failure, submit } = useSubmit(form, (values) =>
    onSave(values.name).then(dialog.onClose),
  );

  return (
    <Dialog
      {...dialog}
      isEdited={form.formState.isDirty}
      actions={
        <Button
          label={saveLabel ?? t("common.save")}
          busy={busy}
          onPress={submit}
          testID={`${dialog.testID}-save`}
        />
      }
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={label}
        limit={limit}
        returnKeyType="done"
        style={{ backgroundColor: colors.surface }}
        onSubmitEditing={submit}
        testID={`${dialog.testID}-field`}
      />
      {children}
      <FailureText>{failure}</FailureText>
    </Dialog>
  );
}
