import { starPath, type StarShapeProps } from './star-outline';

/** A browser draws SVG itself, so the web entry does without the library. */
export const StarShape = ({ size, filled }: StarShapeProps) => (
  <svg width={size} height={size} viewBox="0 0 24 24">
    <path {...starPath(filled)} />
  </svg>
);
