import { useMemo, useState, type ReactNode } from 'react';

import type { ButtonVariant } from '@/components/controls/Button';
import type { Option } from '@/components/controls/option';
import { createRequiredContext } from '@/services/createRequiredContext';

import { Dialog, type DialogProps, type DialogText } from './Dialog';

interface ChoiceRequest<Value> extends DialogText {
  choices: (Option<Value> & { variant?: ButtonVariant })[];
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogApi {
  /** Resolves to the chosen value, or to null if the reader cancels. */
  askChoice<const Value>(request: ChoiceRequest<Value>): Promise<Value | null>;
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

const [DialogContext, useDialog] = createRequiredContext<DialogApi>('DialogContext');

export { useDialog };

/** Shows the requested dialogs one at a time, in request order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<DialogProps[]>([]);

  const api = useMemo((): DialogApi => {
    function askChoice<Value>({ choices, ...text }: ChoiceRequest<Value>): Promise<Value | null> {
      return new Promise((resolve) => {
        function closeDialog(value: Value | null): void {
          setQueue((dialogs) => dialogs.filter((queuedDialog) => queuedDialog !== dialog));
          resolve(value);
        }
        const dialog: DialogProps = {
          ...text,
          buttons: choices.map(({ value, ...button }) => ({
            ...button,
            onPress: () => closeDialog(value),
          })),
          onCancel: () => closeDialog(null),
        };
        setQueue((dialogs) => [...dialogs, dialog]);
      });
    }

    return {
      askChoice,
      async askConfirmation({ confirmLabel, isDestructive, ...text }) {
        const variant = isDestructive ? 'destructive' : 'primary';
        const choice = await askChoice({
          ...text,
          choices: [{ value: true, label: confirmLabel, variant }],
        });
        return choice ?? false;
      },
    };
  }, []);

  const [activeDialog] = queue;
  return (
    <DialogContext value={api}>
      {children}
      {activeDialog && <Dialog key={activeDialog.title} {...activeDialog} />}
    </DialogContext>
  );
}
