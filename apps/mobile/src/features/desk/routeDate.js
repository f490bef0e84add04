import { dateField } from '@battigia/rules';

/** The date that a route names, or nothing if it names none or its link was mangled. */
export const routeDate = (params) => dateField.safeParse(params?.date).data;
