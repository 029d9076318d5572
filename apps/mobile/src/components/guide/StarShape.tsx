import Svg, { Path } from 'react-native-svg';

import { starPath, type StarShapeProps } from './star-outline';

export const StarShape = ({ size, filled }: StarShapeProps) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path {...starPath(filled)} />
  </Svg>
);
