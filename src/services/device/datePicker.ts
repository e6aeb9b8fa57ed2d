/** Dates are `YYYY-MM-DD`. The picker opens on mount; unmount it on either callback. */
export interface DatePickerProps {
  value: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
