import { formatClock } from '@zonebook/domain/time';

function Picker({ type, label, value, onClose }) {
  function confirm(event) {
    event.preventDefault();
    onClose(event.target.elements.picked.value);
  }

  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      onCancel={() => onClose()}
      style={{ border: 0, borderRadius: 14 }}
    >
      <form onSubmit={confirm} style={{ display: 'flex', gap: 8 }}>
        <input
          name="picked"
          type={type}
          aria-label={label}
          defaultValue={value}
          required
          style={{ padding: 10, fontSize: 16 }}
        />
        <button>OK</button>
        <button type="button" onClick={() => onClose()}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}

const toMinutes = time =>
  time && Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function DayPicker({ isOpen, value, onClose }) {
  return (
    isOpen && (
      <Picker type="date" label="Pick a date" value={value} onClose={onClose} />
    )
  );
}

export function TimePicker({ isOpen, value, onClose }) {
  return (
    isOpen && (
      <Picker
        type="time"
        label="Pick a time"
        value={formatClock(value)}
        onClose={time => onClose(toMinutes(time))}
      />
    )
  );
}
