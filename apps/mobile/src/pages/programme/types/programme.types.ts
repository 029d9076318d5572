export type CalendarButtonProps = {
  label: string;
  value: string;
  min: string;
  onChange: (date: string) => void;
};
