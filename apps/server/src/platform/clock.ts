/** The time that the product's rules see. Only the demo moves it. */
export function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    moveTo(time: Date) {
      offset = time.getTime() - Date.now();
    },
  };
}

export type Clock = ReturnType<typeof createClock>;

export const shifted = (time: Date, milliseconds: number) => new Date(time.getTime() + milliseconds);
