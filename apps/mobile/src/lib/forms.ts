import type { AnyFieldApi, AnyFormApi } from "@tanstack/react-form";

/** The first of some errors, whether a schema or a function raised it. */
export function messageOf(errors: unknown[]): string | undefined {
  const [error] = errors as (string | { message: string })[];
  return typeof error === "object" ? error.message : error;
}

export const errorOf = (field: AnyFieldApi): string | undefined =>
  messageOf(field.state.meta.errors);

interface Holder<Value> {
  state: { value: Value };
  handleChange(value: NoInfer<Value>): void;
}

/** Connects a field of a form to a control that takes `value`, `error` and `onChange`. */
export const fieldProps = <Value>(
  field: Holder<Value>,
): { value: Value; error?: string; onChange(value: Value): void } => ({
  value: field.state.value,
  error: errorOf(field as AnyFieldApi),
  onChange: field.handleChange,
});

/** Connects a text field of a form to a `TextField`. */
export const textProps = (
  field: AnyFieldApi,
): { value: string; error?: string; onChangeText(text: string): void } => ({
  value: field.state.value,
  error: errorOf(field),
  onChangeText: field.handleChange,
});

export const toggled = <Value>(chosen: Value[], value: Value): Value[] =>
  chosen.includes(value)
    ? chosen.filter((other) => other !== value)
    : [...chosen, value];

/** Validators for a field that must not be left empty. */
export const required = (
  message: string,
): { onChange(field: { value: unknown }): string | undefined } => ({
  onChange: ({ value }) => (value ? undefined : message),
});

/** An action's `onRefused` that puts the server's reason beside a field. */
export const showBeside =
  (form: AnyFormApi, field: string) =>
  ({ message }: Error): boolean => {
    form.setErrorMap({ onSubmit: { fields: { [field]: message } } });
    return true;
  };
