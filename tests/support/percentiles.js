/** The value that `share` (0 to 1) of `values` do not exceed. */
export const percentile = (values, share) =>
  values.toSorted((a, b) => a - b)[
    Math.max(0, Math.ceil(share * values.length) - 1)
  ];

export const median = values => percentile(values, 0.5);
