export const TEST_LOGINS = {
  professional: 'pro@chairwell.test',
  owner: 'owner@chairwell.test',
  moderator: 'moderator@chairwell.test',
};
export const TEST_PASSWORD = 'chairwell-dev';

export const SEEDED_CITIES = ['Austin, TX', 'Los Angeles, CA', 'New York, NY'];
