import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { ControlledDialog } from "@/components/common/ControlledDialog";
import type { DialogContent } from "@/components/common/DialogCard";
import { useAction } from "@/hooks/common/useAction";

interface FormDialogProps<Values extends FieldValues, Output> extends Omit<
  DialogContent,
  "onConfirm" | "onCancel"
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives valid values only. A rejection is shown in the dialog, which keeps what was typed. */
  onSubmit(values: Output): Promise<unknown>;
  /** Called after a successful submission, and on cancelling. */
  onClose(): void;
}

export function FormDialog<Values extends FieldValues, Output>({
  form: { control, handleSubmit },
  onSubmit,
  onClose,
  ...content
}: FormDialogProps<Values, Output>) {
  const { isDirty } = useFormState({ control });
  const { runAction, isPending, error } = useAction(async (values: Output) => {
    await onSubmit(values);
    onClose();
  });
  return (
    <ControlledDialog
      {...content}
      hasUnsavedChanges={isDirty}
      isPending={isPending}
      error={error}
      onConfirm={() => void handleSubmit(runAction)()}
      onCancel={onClose}
    />
  );
}
