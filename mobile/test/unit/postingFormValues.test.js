import { buildListingInput, buildPostingFormValues } from '../../src/utils/postingFormValues';

const BUSINESSES = [{ id: 'salon', timeZone: 'America/Chicago' }];

test.each([
  ['other', 'Braider'],
  ['barber', null],
])('with profession "%s", the submitted customProfessionLabel is %s', (profession, expectedLabel) => {
  const formValues = buildPostingFormValues({ profession, customProfessionLabel: 'Braider' }, BUSINESSES);

  expect(buildListingInput(formValues).customProfessionLabel).toBe(expectedLabel);
});
