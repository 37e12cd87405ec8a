export const Problem = ({ children }) => (
  <div
    role="alert"
    className="flex items-center justify-between gap-4 rounded-xl border border-danger/30 bg-white px-4 py-3 text-sm wrap-anywhere whitespace-pre-wrap text-danger"
  >
    {children}
  </div>
);
