import { Emitter } from './Emitter';

interface SystemDialogContent<Choice extends string> {
  title: string;
  message: string;
  /** The labels of the buttons. */
  choices: readonly Choice[];
}

export interface SystemDialog {
  title: string;
  message: string;
  buttons: { label: string; onPress(): void }[];
}

const changes = new Emitter();
let openDialog: SystemDialog | null = null;

export const subscribeToSystemDialog = changes.subscribe;

export function getSystemDialog(): SystemDialog | null {
  return openDialog;
}

function setSystemDialog(dialog: SystemDialog | null): void {
  openDialog = dialog;
  changes.emit();
}

/** Resolves to the pressed choice, or to null when `abortSignal` aborts. */
export function showSystemDialog<Choice extends string>(
  { title, message, choices }: SystemDialogContent<Choice>,
  abortSignal?: AbortSignal,
): Promise<Choice | null> {
  return new Promise(resolve => {
    const handleAbort = (): void => closeDialog(null);
    const closeDialog = (choice: Choice | null): void => {
      abortSignal?.removeEventListener('abort', handleAbort);
      setSystemDialog(null);
      resolve(choice);
    };
    abortSignal?.addEventListener('abort', handleAbort);
    const buttons = choices.map(label => ({ label, onPress: () => closeDialog(label) }));
    setSystemDialog({ title, message, buttons });
  });
}
