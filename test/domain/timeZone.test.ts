import { setTimeZone } from './timeZone';

test.each([
  ['Asia/Tokyo', 21],
  ['America/Los_Angeles', 4],
  ['Pacific/Kiritimati', 2],
])('noon UTC in %s is hour %i', (timeZone, expectedHour) => {
  setTimeZone(timeZone);

  expect(new Date('2025-03-04T12:00:00Z').getHours()).toBe(expectedHour);
});
