import { outlookOf, writeDegrees, writeSky } from './forecast';

const day = (date) => ({
  date,
  tempMin: 1,
  tempMax: 9,
  condition: 'rain',
  hourly: ['15:00', '09:00', '12:00'].map((time) => ({ time, temp: parseInt(time), condition: 'fog' })),
});
const forecast = { updatedAt: '2027-03-05T06:00:00Z', days: [day('2027-03-05'), day('2027-03-06')] };
const outlookAt = (time) => outlookOf(forecast, new Date(time), 'Asia/Tokyo');

test("starts from the city's present day and hour", () => {
  expect(outlookAt('2027-03-06T13:30+09:00')).toMatchObject({
    isToday: true,
    current: { temp: 12 },
    hours: [{ time: '12:00' }, { time: '15:00' }],
    days: [{ date: '2027-03-06' }],
  });
});

test('a forecast whose days have passed is not shown as today', () => {
  expect(outlookAt('2027-04-01T13:30+09:00')).toMatchObject({
    isPast: true,
    isToday: false,
    current: undefined,
    hours: [],
  });
});

test('the hours run on past midnight, and know when it is dark', () => {
  const hourly = ['03:00', '12:00', '21:00'].map((time) => ({ time, temp: 1, condition: 'clear' }));
  const days = forecast.days.map((each) => ({ ...each, hourly }));
  const { hours } = outlookOf({ days }, new Date('2027-03-05T21:30+09:00'), 'Asia/Tokyo', {
    lat: 35.7,
    lon: 139.7,
  });
  expect(hours.map(({ time, isNight }) => [time, isNight])).toEqual([
    ['21:00', true],
    ['03:00', true],
    ['12:00', false],
  ]);
});

test('with no hour near, there is no present temperature', () => {
  expect(['04:00', '19:00'].map((time) => outlookAt(`2027-03-05T${time}+09:00`).current)).toEqual([
    undefined,
    undefined,
  ]);
});

test("writes no minus zero, and an unknown condition in the provider's words", () => {
  expect([writeDegrees(-0.3), writeSky('partly-cloudy'), writeSky('Sleet')]).toEqual([
    '0°',
    'Partly cloudy',
    'Sleet',
  ]);
});
