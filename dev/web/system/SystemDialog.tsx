import {
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import { createPortal } from 'react-dom';
import './system.css';

interface SystemDialogProps {
  title: string;
  children: ReactNode;
  onCancel(): void;
}

/** A modal dialog makes the rest of the document inert, which suspends an open Modal's focus trap. */
export function SystemDialog({ title, children, onCancel }: SystemDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  // A dialog closes on Escape's keydown and a Modal on its keyup: consume both, so only one closes.
  const handleKey = (event: KeyboardEvent): void => {
    event.stopPropagation();
    if (event.key !== 'Escape') return;
    event.preventDefault();
    if (event.type === 'keyup') onCancel();
  };

  return createPortal(
    <dialog
      ref={dialogRef}
      className="system-dialog"
      data-testid="system-dialog"
      aria-label={title}
      onKeyDown={handleKey}
      onKeyUp={handleKey}
      onCancel={onCancel}
    >
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}
