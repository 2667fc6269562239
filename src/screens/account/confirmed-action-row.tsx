import { type ComponentProps, useState } from 'react';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ActionRow } from './action-row';

interface ConfirmedActionRowProps extends Omit<ComponentProps<typeof ActionRow>, 'onPress'> {
  dialog: Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'message' | 'confirmLabel' | 'cancelLabel'>;
  onConfirm(): void;
}

export function ConfirmedActionRow({ dialog, onConfirm, ...rowProps }: ConfirmedActionRowProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmAction(): void {
    setIsDialogOpen(false);
    onConfirm();
  }

  return (
    <>
      <ActionRow {...rowProps} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          {...dialog}
          isDestructive
          onConfirm={confirmAction}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
