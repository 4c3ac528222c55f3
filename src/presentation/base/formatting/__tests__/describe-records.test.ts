import { getI18n } from '@presentation/i18n/get-i18n';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';

import { createFormatter } from '../create-formatter';
import { describeBean, describeProfile } from '../describe-records';

const { t } = getI18n('en');

it('describes a bean by origin, process and density', () => {
  expect(describeBean(t, buildBean())).toMatch(/^Ethiopia\s· Washed\s· Medium\sdensity$/);
});

it('leaves out a missing origin and the process "other"', () => {
  expect(describeBean(t, buildBean({ origin: null, process: 'other' }))).toMatch(/^Medium\sdensity$/);
});

it('describes a profile by its ratios and base time', () => {
  expect(describeProfile(createFormatter('en-GB', 'C', true), buildProfile())).toMatch(
    /^50\s\/\s35\s\/\s15\s%\s· 10:00$/,
  );
});
