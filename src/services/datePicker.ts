import type { IsoDate } from '@/domain/model';

/** A modal picker, open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  onConfirm(date: IsoDate): void;
  onCancel(): void;
}
