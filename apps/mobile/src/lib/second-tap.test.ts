import { admitTap } from './second-tap';

const tap = (timestamp, pageX, repeats?) =>
  admitTap({ nativeEvent: { timestamp, pageX, pageY: 100 } }, repeats);

test('a second tap counts only elsewhere, later, after a switch, or from a screen reader', () => {
  expect([tap(0, 100), tap(150, 104), tap(200, 100)]).toEqual([true, false, false]);
  expect([tap(1000, 100), tap(1150, 200), tap(1500, 200)]).toEqual([true, true, true]);
  expect([tap(2000, 100, true), tap(2150, 100, true)]).toEqual([true, true]);
  expect([tap(3000, 100), tap(3150, 100, true), tap(3160, undefined)]).toEqual([true, false, true]);
});
