import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { cva, type VariantProps } from "class-variance-authority";

import { mergeClasses } from "@/lib/mergeClasses";

const textStyles = cva("", {
  variants: {
    variant: {
      display: "font-strong text-display",
      title: "font-strong text-title",
      heading: "font-strong text-heading",
      lead: "font-strong text-lead",
      strong: "font-strong text-body",
      body: "font-regular text-body",
      label: "font-strong text-small",
      small: "font-regular text-small",
      figure: "font-figure text-small",
    },
    tone: {
      plain: "text-text",
      muted: "text-muted-text",
      primary: "text-primary",
      secondary: "text-secondary",
      accent: "text-accent",
      danger: "text-danger",
    },
  },
  defaultVariants: { variant: "body", tone: "plain" },
});

export function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps & VariantProps<typeof textStyles>): ReactElement {
  return (
    <NativeText
      className={mergeClasses(textStyles({ variant, tone }), className)}
      {...props}
    />
  );
}
