import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { Dialog } from "@/components/common/Dialog";
import type { DialogContent } from "@/components/common/DialogCard";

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
  return (
    <Dialog
      {...content}
      hasUnsavedChanges={isDirty}
      onConfirm={handleSubmit(async (values) => {
        await onSubmit(values);
        onClose();
      })}
      onCancel={onClose}
    />
  );
}
