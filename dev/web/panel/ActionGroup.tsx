import { type ReactElement, startTransition, useActionState } from 'react';

/** Resolves with the sentence to show. */
type PanelAction = () => Promise<string> | string;

interface ActionOutcome {
  message: string;
  isError: boolean;
}

async function runAction(
  _previous: ActionOutcome | null,
  action: PanelAction,
): Promise<ActionOutcome> {
  try {
    return { message: await action(), isError: false };
  } catch (error) {
    return { message: (error as Error).message, isError: true };
  }
}

/** One button per label in `actions`, above the outcome of the last one pressed. */
export function ActionGroup({ actions }: { actions: Record<string, PanelAction> }): ReactElement {
  const [outcome, dispatchAction, isPending] = useActionState(runAction, null);
  return (
    <div className="actions">
      {Object.entries(actions).map(([label, action]) => (
        <button
          key={label}
          type="button"
          disabled={isPending}
          onClick={() => startTransition(() => dispatchAction(action))}
        >
          {label}
        </button>
      ))}
      <p role="status" className={outcome?.isError ? 'error' : undefined}>
        {outcome?.message}
      </p>
    </div>
  );
}
