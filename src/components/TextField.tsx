import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TextInput, type TextInputProps } from "react-native-paper";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface TextFieldProps<Form extends FieldValues, Parsed> extends Omit<
  TextInputProps,
  "theme"
> {
  control: Control<Form, unknown, Parsed>;
  name: FieldPathByValue<Form, string>;
  label: string;
  /** The schema's limit, for the message. Typing past it is allowed, so that nothing is cut. */
  limit?: number;
  testID: string;
}

/** Android keeps these in pasted text, although a single-line field draws them as spaces. */
const lineBreaksAndTabs = /[\t\n\v\f\r\u2028\u2029]+/g;

/** A form's text, with its error beside it. The contract's text rules get their message here; any other error brings its own. */
export function TextField<Form extends FieldValues, Parsed>({
  control,
  name,
  limit,
  ...input
}: TextFieldProps<Form, Parsed>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;

  function getErrorMessage(type: string) {
    if (type === "min_length") return t("common.field.empty");
    if (type === "max_code_points")
      return t("common.field.tooLong", {
        limit,
        length: [...String(field.value).trim()].length,
      });
    return type === "check" ? t("common.field.unprintable") : error?.message;
  }

  const errorMessage = error && getErrorMessage(error.type);
  useAnnouncement(errorMessage);

  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={input.label}
        outlineStyle={styles.outline}
        {...input}
        ref={field.ref}
        value={field.value}
        onChangeText={(text) =>
          field.onChange(text.replace(lineBreaksAndTabs, " "))
        }
        onBlur={field.onBlur}
        error={Boolean(error)}
      />
      {error && (
        <Text
          role="alert"
          variant="bodyMedium"
          style={[styles.error, { color: colors.error }]}
        >
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  error: { marginTop: spacing.xs, marginHorizontal: spacing.base },
});
