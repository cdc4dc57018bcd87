import type { CSSProperties, ReactElement, SubmitEvent } from 'react';

import { useDialogStore } from './browserSystemUi';

const URL_PATTERN = /(https?:\/\/\S+)/;

/** Splitting on a capturing group puts the URLs at the odd indexes. */
function renderLinks(text: string): (string | ReactElement)[] {
  return text.split(URL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ),
  );
}

/** Stands in for the system's composers, pickers and prompts. It is light so that nobody takes it for the app. */
export function SystemDialog(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  const { title, lines, input, confirmLabel, cancelLabel = 'Cancel', close } = dialog;

  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    close(String(new FormData(event.currentTarget).get('value') ?? ''));
  }

  return (
    <dialog
      ref={(element) => element?.showModal()}
      aria-label={title}
      onCancel={() => close(null)}
      style={styles.dialog}
    >
      <form onSubmit={handleSubmit} style={styles.form}>
        <strong>{title}</strong>
        {lines.map((line, index) => (
          <div key={index} style={styles.line}>
            {renderLinks(line)}
          </div>
        ))}
        {input && (
          <input
            name="value"
            required
            type={input.type}
            aria-label={input.label}
            defaultValue={input.defaultValue}
            min={input.min}
            style={styles.input}
          />
        )}
        <div style={styles.actions}>
          <button type="button" onClick={() => close(null)} style={styles.button}>
            {cancelLabel}
          </button>
          <button type="submit" style={{ ...styles.button, ...styles.confirmButton }}>
            {confirmLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}

const styles = {
  dialog: { width: 320, padding: 20, border: 0, borderRadius: 16, background: '#F2F2F7', color: '#111' },
  form: { display: 'grid', gap: 12, font: '15px/1.4 system-ui' },
  line: { maxHeight: 240, overflow: 'auto', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
  input: { padding: 10, font: 'inherit' },
  actions: { display: 'flex', gap: 8 },
  button: { flex: 1, minHeight: 44, border: 0, borderRadius: 10, background: '#DCDCE2', font: 'inherit' },
  confirmButton: { background: '#0A60D6', color: '#FFF' },
} satisfies Record<string, CSSProperties>;
