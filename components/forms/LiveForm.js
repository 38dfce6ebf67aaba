import { Formik } from "formik";
import { object } from "yup";

/** A form of one field with nothing to submit: its owner stores each change. */
export default function LiveForm({ name, text, schema, children }) {
  return (
    <Formik
      enableReinitialize
      initialValues={{ [name]: text }}
      validationSchema={object({ [name]: schema })}
    >
      {children}
    </Formik>
  );
}
