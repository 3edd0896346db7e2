import Dialog from './Dialog';

/** The question that `guard`, from useUnsavedChangesGuard, asks before the screen closes. */
export default function DiscardChangesDialog({
  guard,
  title = 'Discard your changes?',
  message = "What you've entered won't be saved.",
}) {
  return (
    <Dialog
      isDestructive
      isVisible={guard.isConfirming}
      icon="trash-outline"
      title={title}
      message={message}
      confirmLabel="Discard"
      onConfirm={guard.discardChanges}
      dismissLabel="Keep editing"
      onDismiss={guard.keepEditing}
    />
  );
}
