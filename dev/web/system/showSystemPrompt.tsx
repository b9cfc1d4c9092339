import { createRoot } from 'react-dom/client';
import { SystemDialog } from './SystemDialog';

interface Choice<Value> {
  label: string;
  value: Value;
}

interface SystemPrompt<Value> {
  title: string;
  message: string;
  choices: Choice<Value>[];
  /** The last button, also chosen by Escape. */
  cancelChoice: Choice<Value>;
}

/** Shows an operating-system prompt above the app and resolves with the chosen value. */
export function showSystemPrompt<Value extends string>({
  title,
  message,
  choices,
  cancelChoice,
}: SystemPrompt<Value>): Promise<Value> {
  return new Promise(resolve => {
    const root = createRoot(document.createElement('div'));
    const selectChoice = ({ value }: Choice<Value>): void => {
      root.unmount();
      resolve(value);
    };
    root.render(
      <SystemDialog title={title} onCancel={() => selectChoice(cancelChoice)}>
        <p>{message}</p>
        {[...choices, cancelChoice].map(choice => (
          <button key={choice.value} type="button" onClick={() => selectChoice(choice)}>
            {choice.label}
          </button>
        ))}
      </SystemDialog>,
    );
  });
}
