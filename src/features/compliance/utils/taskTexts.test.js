import { createTranslator } from '@/shared/i18n/translator';

import { describeTimeLeft } from './taskTexts';

const translator = createTranslator({ language: 'en', deviceLocales: [] });

test.each([
  ['2027-03-08T10:00', 'Due in 1 min'],
  ['2027-03-08T10:40', 'Due in 40 min'],
  ['2027-03-08T11:59', 'Due in 1 hour'],
  ['2027-03-09T08:00', 'Due tomorrow'],
  ['2027-03-11T08:00', 'Due in 3 days'],
])('at 10:00 on 8 March, the deadline %s reads "%s"', (deadline, expectedText) => {
  expect(describeTimeLeft(deadline, new Date('2027-03-08T10:00'), translator)).toBe(expectedText);
});
