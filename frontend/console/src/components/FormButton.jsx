import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'react-toastify';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { reloadReplies } from '../hooks/useReply.js';
import { useTableVersion } from '../hooks/useTableVersion.js';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';
import { Form } from './Form.jsx';

function Buttons({ isDirty, isSubmitting, submitLabel, cancelRef, onClose }) {
  const { t } = useTranslation();
  const question = t('common.discard');
  useLeaveGuard(isDirty, question);
  return (
    <div className="flex justify-end gap-2 pt-2">
      <Button
        ref={cancelRef}
        disabled={isSubmitting}
        onClick={() => (!isDirty || window.confirm(question)) && onClose()}
      >
        {t('common.cancel')}
      </Button>
      <Button type="submit" look="solid" disabled={isSubmitting}>
        {isSubmitting ? t('common.working') : (submitLabel ?? t('common.save'))}
      </Button>
    </div>
  );
}

function FormDialog({ title, submitLabel, onSubmit, onClose, ...form }) {
  const { t } = useTranslation();
  const cancel = useRef(null);
  const [version, setVersion] = useState(useTableVersion());
  const [requestKey] = useState(() => crypto.randomUUID());

  async function submit(values) {
    await onSubmit(values, { version, requestKey }).catch(error => {
      // The operator has now been warned, and may save over the other edit.
      if (error.code === 'editedMeanwhile') setVersion(undefined);
      throw error;
    });
    toast.success(t('common.saved'));
    onClose();
  }

  const buttons = state => (
    <Buttons
      {...state}
      submitLabel={submitLabel}
      cancelRef={cancel}
      onClose={onClose}
    />
  );
  return (
    <Dialog title={title} onDismiss={() => cancel.current.click()}>
      <Form {...form} onSubmit={submit} buttons={buttons} />
    </Dialog>
  );
}

/**
 * A button that opens a Form in a dialog, which closes once `onSubmit(values, edit)` succeeds. `edit`
 * is for saveRow. The tables reload when it closes.
 */
export function FormButton({ label, look, title = label, ...dialog }) {
  const [isOpen, setOpen] = useState(false);
  function close() {
    setOpen(false);
    reloadReplies();
  }
  return (
    <>
      <Button look={look} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {isOpen && <FormDialog {...dialog} title={title} onClose={close} />}
    </>
  );
}
