import { useState } from 'react';
import { toast } from 'react-toastify';
import { reloadReplies } from '../hooks/useReply.js';
import { Button } from './Button.jsx';

/** A button for one call to the backend, made after `question` if there is one. */
export function ActButton({ act, question, ...props }) {
  const [isBusy, setBusy] = useState(false);
  async function press() {
    if (question && !window.confirm(question)) return;
    setBusy(true);
    await act().catch(({ message }) => toast.error(message));
    await reloadReplies();
    setBusy(false);
  }
  return <Button disabled={isBusy} onClick={press} {...props} />;
}
