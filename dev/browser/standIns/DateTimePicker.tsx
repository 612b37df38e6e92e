import type {DateTimePickerProps} from '../../../src/services/platform';

const openDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function DateTimePicker({
  mode,
  value,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [date, time] = value.split('T');

  function confirmValue(form: FormData) {
    const picked = form.get(mode);
    onConfirm(mode === 'date' ? `${picked}T${time}` : `${date}T${picked}`);
  }

  return (
    <dialog ref={openDialog} onClose={onCancel}>
      <form action={confirmValue}>
        <label htmlFor={mode}>{labels.title}</label>
        <input
          id={mode}
          name={mode}
          type={mode}
          defaultValue={mode === 'date' ? date : time}
          required
        />
        <button>{labels.confirm}</button>
        <button type="button" onClick={onCancel}>
          {labels.cancel}
        </button>
      </form>
    </dialog>
  );
}
