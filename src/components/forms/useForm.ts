import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { describeError } from '../../i18n/describe-failure';

interface FormOptions<Values, Output> {
  /** Read once, so that a refetch never overwrites what the user has typed. */
  initialValues: Values;
  /** A function builds the schema from the values, for a rule that depends on another field. */
  schema: z.ZodType<Output> | ((values: Values) => z.ZodType<Output>);
  /** Asks about values that are valid but unlikely. If it resolves to false, the form stays open. */
  confirmSubmit?: (output: Output) => Promise<boolean>;
  /** Receives the parsed values. A thrown error is shown in the form, which stays open. */
  onSubmit: (output: Output, initialValues: Values) => Promise<unknown>;
}

export interface FormState {
  isDirty: boolean;
  isSubmitting: boolean;
  isSubmitted: boolean;
  /** Counts the submissions that ended with a field error, `submitError` or no confirmation. */
  failedSubmitCount: number;
  submitError: string | undefined;
  submit: () => void;
}

export interface Form<Values> extends FormState {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  /** The message for a field path such as `title` or `checklist.0.text`, after the first submit. */
  getError: (path: string) => string | undefined;
  getTextProps: (name: keyof Values & string) => {
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
  };
}

function validateValues<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // In reverse, so that each field keeps its first message.
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
    {},
  );
}

/** A Formik form that is validated and parsed by a zod schema. It is submitted successfully once. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  confirmSubmit,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [firstValues] = useState(initialValues);
  const [submitError, setSubmitError] = useState<string>();
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  function getSchema(values: Values): z.ZodType<Output> {
    return typeof schema === 'function' ? schema(values) : schema;
  }

  const formik = useFormik<Values>({
    initialValues: firstValues,
    validate: (values) => validateValues(getSchema(values), values),
    onSubmit: async (values) => {
      const output = getSchema(values).parse(values);
      if (confirmSubmit && !(await confirmSubmit(output))) {
        return false;
      }
      await onSubmit(output, firstValues);
      return true;
    },
  });

  // Screen readers on phones don't announce a view with the role `alert` when it appears.
  const announceFailure = useEffectEvent(() => {
    const message =
      submitError ?? getSchema(formik.values).safeParse(formik.values).error?.issues[0]?.message;
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => {
    if (failedSubmitCount > 0) {
      announceFailure();
    }
  }, [failedSubmitCount]);

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setSubmitError(undefined);
    const hasSucceeded: unknown = await formik
      .submitForm()
      .catch((error: unknown) => setSubmitError(describeError(error)));
    if (hasSucceeded) {
      setIsSubmitted(true);
    } else {
      isLockedRef.current = false;
      setFailedSubmitCount((count) => count + 1);
    }
  }

  function setValues(changes: Partial<Values>): void {
    setSubmitError(undefined);
    void formik.setValues((values) => ({ ...values, ...changes }));
  }

  function getError(path: string): string | undefined {
    const error: unknown = getIn(formik.errors, path);
    return formik.submitCount > 0 && typeof error === 'string' ? error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    isSubmitted,
    failedSubmitCount,
    submitError,
    submit: () => void submitForm(),
    setValues,
    getError,
    getTextProps: (name) => ({
      value: formik.values[name],
      onChangeText: (text) => setValues(setIn({}, name, text)),
      error: getError(name),
    }),
  };
}
