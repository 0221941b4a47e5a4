import { buildChartGeometry, findNearest } from './chartGeometry';

function buildGeometry(levelsByTime, { refillTimes = [], timeZone = 'UTC' } = {}) {
  const toInstant = (time) => `2027-01-08T${time}:00Z`;
  const chart = {
    from: '2027-01-03T23:00:00Z',
    to: '2027-01-10T23:00:00Z',
    points: Object.entries(levelsByTime).map(([time, remainingT]) => ({
      at: toInstant(time),
      remainingT,
    })),
    refills: refillTimes.map((time) => ({ id: time, at: toInstant(time), addedT: 20 })),
  };
  return buildChartGeometry(chart, 30, 320, timeZone);
}

test('breaks the line where the sensor was silent', () => {
  const { linePath, gapPath } = buildGeometry({ '01:00': 9, '02:00': 8, '10:00': 6, '11:00': 5 });

  expect(linePath.match(/M/g)).toHaveLength(2);
  expect(gapPath.match(/M/g)).toHaveLength(1);
});

test('puts a refill’s mark on the peak that follows it', () => {
  const { refillMarks, getY } = buildGeometry(
    { '09:55': 5, '10:30': 25 },
    { refillTimes: ['10:00'] },
  );

  expect(refillMarks).toMatchObject([{ y: getY(25) }]);
});

test('names the days in the company’s time zone', () => {
  const { days } = buildGeometry({}, { timeZone: 'Asia/Tokyo' });

  expect(days.map(({ label }) => label).join(' ')).toBe('Tue Wed Thu Fri Sat Sun Mon');
});

test('finds the point nearest to a touch', () => {
  const { points } = buildGeometry({ '01:00': 9, '12:00': 7, '23:00': 5 });

  expect(findNearest(points, points[1].x + 2)).toMatchObject({ remainingT: 7 });
});
