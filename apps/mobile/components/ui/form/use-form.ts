import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import { ApiFailure, describeFailure } from '@/services/api-failure';

interface FormOptions<Values, Result> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** Saves. Whatever it throws is shown in the form, and nothing typed is lost. */
  onSubmit: (values: Values) => Result | Promise<Result>;
  /** Runs once the form no longer guards against leaving, so it is the place to navigate. */
  onDone?: (result: Result) => void;
}

export type FormState<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

/** What the server said about the values last sent. Formik keeps it as the form's status. */
export interface Refusal {
  values: FormikValues;
  fields: FormikErrors<FormikValues>;
  /** Set when no field of this form can show the cause. */
  message?: string;
}

function refusalOf(error: unknown, values: FormikValues): Refusal {
  const reported = Object.entries(error instanceof ApiFailure ? error.fields : {});
  const ours = reported.filter(([path]) => getIn(values, path) !== undefined);
  const fields = ours.reduce(
    (all, [path, message]) => setIn(all, path, message) as Refusal['fields'],
    {},
  );
  const [other] = reported.filter((entry) => !ours.includes(entry));
  const general = ours.length === 0 ? describeFailure(error) : undefined;
  return { values, fields, message: other?.[1] ?? general };
}

export function useForm<Values extends FormikValues, Result = unknown>({
  initialValues,
  schema,
  onSubmit,
  onDone,
}: FormOptions<Values, Result>): FormState<Values> {
  const [done, setDone] = useState<{ result: Result }>();
  const finish = useEffectEvent((result: Result) => onDone?.(result));
  useEffect(() => {
    if (done) finish(done.result);
  }, [done]);

  return useFormik<Values>({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, { setStatus, resetForm }) => {
      setStatus(undefined);
      try {
        const result = await onSubmit(values);
        resetForm({ values });
        setDone({ result });
      } catch (error) {
        setStatus(refusalOf(error, values));
      }
    },
  });
}
