/** A table cell's main text with a quieter line beneath. */
export const Titled = ({ title, detail }) => (
  <div className="max-w-md min-w-32 wrap-anywhere">
    <p className="font-medium">{title}</p>
    {detail && <p className="line-clamp-3 text-xs text-ink-soft">{detail}</p>}
  </div>
);
