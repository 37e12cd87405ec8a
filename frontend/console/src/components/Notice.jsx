export const Notice = ({ children }) => (
  <p className="rounded-xl bg-cream px-4 py-3 text-sm wrap-anywhere text-cream-ink">
    {children}
  </p>
);
