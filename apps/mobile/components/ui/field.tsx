import type { ReactElement } from "react";

import type { Form } from "@/hooks/useForm";
import { hasStatus, messageOf } from "@/lib/api/apiError";
import { Input, type InputProps } from "./input";
import { Notice } from "./notice";

/** An Input bound to one text value of a form. Return submits a single line. */
export function Field<Values>({
  form,
  name,
  ...props
}: InputProps & {
  form: Form<Values>;
  name: keyof Values & string;
}): ReactElement {
  const { value, error, touched } = form.getFieldMeta<string>(name);
  return (
    <Input
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onSubmitEditing={() => {
        if (!props.multiline && !form.isSubmitting) void form.submitForm();
      }}
      {...props}
    />
  );
}

/** Why the last submit failed, when no single field was at fault. */
export function FormError<Values>({
  form,
}: {
  form: Form<Values>;
}): ReactElement | null {
  if (!form.status) return null;
  const retry = { label: "Retry", onPress: form.submitForm };
  return (
    <Notice
      tone="error"
      message={messageOf(form.status)}
      action={hasStatus(form.status, null) ? retry : undefined}
    />
  );
}
