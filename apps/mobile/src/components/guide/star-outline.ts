import { palette } from '@/theme';

export type StarShapeProps = { size: number; filled?: boolean };

/** The attributes of a star's path, in a box of 24. */
export const starPath = (filled = false) =>
  ({
    d: 'M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.6 6.6-.9z',
    fill: filled ? palette.link : 'none',
    stroke: palette.link,
    strokeWidth: 1.5,
    strokeLinejoin: 'round',
  }) as const;
