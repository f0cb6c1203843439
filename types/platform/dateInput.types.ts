export interface DateInputProps {
  /** The accessibility label. */
  label: string;
  value: Date;
  maximumDate: Date;
  onChange(date: Date): void;
}
