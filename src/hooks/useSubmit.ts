import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { describeFailure } from "../core/failure";
import { useTask } from "./useFeedback";

/** Sends a valid form once at a time, and keeps the reason if that fails. */
export function useSubmit<Form extends FieldValues, Parsed>(
  form: UseFormReturn<Form, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { busy, run } = useTask();
  const sendIfValid = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      // With large text, the message and the keyboard together would cover the form.
      Keyboard.dismiss();
      form.setError("root", { message: describeFailure(t, error) });
    }),
  );
  return {
    busy,
    failure: form.formState.errors.root?.message,
    submit: () => run(sendIfValid),
  };
}
