import { useEffect, useId, useRef } from 'react';

/** The browser's modal dialog, open while mounted. Escape asks `onDismiss`. */
export function Dialog({ title, onDismiss, children }) {
  const dialog = useRef(null);
  const titleId = useId();
  useEffect(() => dialog.current.showModal(), []);
  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      className="m-auto w-[min(40rem,calc(100vw-2rem))] space-y-4 rounded-2xl p-4 sm:p-6 text-left shadow-xl backdrop:bg-forest-dark/50"
      onCancel={event => {
        event.preventDefault();
        onDismiss?.();
      }}
      // A browser closes it on a second Escape whatever the page says.
      onClose={event => event.target.isConnected && event.target.showModal()}
    >
      <h2 id={titleId} className="text-lg font-semibold wrap-anywhere">
        {title}
      </h2>
      {children}
    </dialog>
  );
}
