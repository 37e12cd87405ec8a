/** Whether a filter narrows anything: a switch that is on, a value, or a list with entries. */
export const isSet = value =>
  Array.isArray(value) ? value.length > 0 : Boolean(value);
