import type { ReactElement } from "react";

import {
  readCalendarDate,
  spellCalendarDate,
} from "@mixver/contract/calendarDate";
import { upcWarning } from "@mixver/contract/productCodes";

import { Field } from "@/components/ui/field";
import type { Form } from "@/hooks/useForm";

/** Says which day it has read, so that a slip is seen before it is saved. */
export function DateField<Values>(props: {
  form: Form<Values>;
  name: keyof Values & string;
  label: string;
}): ReactElement {
  const typed = props.form.getFieldMeta<string>(props.name).value;
  const date = readCalendarDate(typed).value;
  return (
    <Field
      placeholder="YYYY-MM-DD"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={date && spellCalendarDate(date)}
      {...props}
    />
  );
}

export function UpcField<Values extends { upc: string }>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  return (
    <Field
      form={form}
      name="upc"
      label="UPC"
      placeholder="12 or 13 digits"
      inputMode="numeric"
      hint={upcWarning(form.values.upc)}
    />
  );
}
