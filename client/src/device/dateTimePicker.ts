export interface DateTimeRequest {
  /** `date` keeps the wall-clock time of `value` in `timeZone`, and `time` keeps its day. */
  mode: 'date' | 'time';
  title: string;
  value: Date;
  timeZone: string;
  /** Applies to the `date` mode. */
  minimumDate?: Date;
}

export interface DateTimePicker {
  /** Resolves with the chosen instant, or with null when the user cancels. */
  pickDateTime(request: DateTimeRequest): Promise<Date | null>;
}
