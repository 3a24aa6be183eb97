import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import ErrorText from '../forms/ErrorText';

const RULE_NAME = 'anyValue';

/** Refuses `form` with `message` unless `hasValue(formValues)`: a rule over several optional fields. */
export default function AnyValueRule({ form, hasValue, message }) {
  const { control, clearErrors } = form;
  const isSatisfied = useWatch({ control, compute: hasValue });
  const { fieldState } = useController({
    control,
    name: RULE_NAME,
    rules: { validate: (_value, formValues) => hasValue(formValues) || message },
  });

  useEffect(() => {
    if (isSatisfied) {
      clearErrors(RULE_NAME);
    }
  }, [isSatisfied, clearErrors]);

  return fieldState.invalid && <ErrorText message={message} />;
}
