import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** A rule's or resolver's error message is shown as it is, so it must be translated. */
  rules?: UseControllerProps<Values, FieldPathByValue<Values, string>>['rules'];
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to a string field of react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  formatText = (text) => text,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatText(text))}
      onBlur={onBlur}
      {...props}
    />
  );
}
