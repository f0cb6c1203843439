export interface DateInputProps {
  /** The accessibility label. */
  label: string;
  mode: "date" | "datetime";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(date: Date): void;
}
