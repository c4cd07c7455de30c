import { joinWords } from '../gazetteer/addressWords.js';
import { findMajorAreaCodes, formatCityLabel } from '../gazetteer/areas.js';
import { buildCityLookups } from '../gazetteer/buildCityLookups.js';
import { parseAddress } from '../gazetteer/parseAddress.js';
import { normalizeName } from '../gazetteer/tokenizeText.js';
import * as gazetteerModel from '../models/gazetteerModel.js';

const MAX_LOOKUP_COUNT = 12;
const MAX_POSTAL_CODE_DISTANCE_KM = 60;

function buildLocation(city, overrides) {
  const { lat, lng, countryCode, timeZone } = city;
  return { label: formatCityLabel(city), lat, lng, precision: 'city', countryCode, timeZone, ...overrides };
}

/** A city's radius grows with the square root of its population, so its outskirts are not named after a village. */
function getRelativeDistance(city) {
  return city.distanceKm / Math.sqrt(city.population + 1);
}

/** Returns the city that most likely contains the point, in the region and time zone of the nearest entry. */
async function findEnclosingCity(pool, { lat, lng, areaCodes }) {
  const cities = await gazetteerModel.findNearbyCities(pool, { lat, lng, areaCodes });
  const [nearestCity] = cities;
  const [enclosingCity] = cities
    .filter((city) => city.regionCode === nearestCity.regionCode && city.timeZone === nearestCity.timeZone)
    .filter((city) => !city.isDistrict)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second));
  return enclosingCity ?? nearestCity ?? null;
}

/** Returns the `cities` of the first lookup that has any, and the `streetText` typed before the city's name. */
async function findAddressCities(pool, address, biasCoordinates) {
  for (const lookup of buildCityLookups(address.nameTokens).slice(0, MAX_LOOKUP_COUNT)) {
    const cities = await gazetteerModel.findCities(pool, { ...lookup, biasCoordinates });
    if (cities.length > 0) {
      return { cities, streetText: address.text.slice(0, lookup.offset).replace(/[\s,]+$/, '') };
    }
  }
  return { cities: [], streetText: '' };
}

/** Five digits can also be a house number or a foreign postal code, so the rest of the address must agree. */
function isPostalCodeConsistent(postalCode, { nameTokens, hasHouseNumber }, cities) {
  const name = joinWords(nameTokens);
  const namesItsArea = findMajorAreaCodes(name).some((code) => postalCode.areaCode.startsWith(code));
  const namesItsCity =
    postalCode.label && `${name} ${postalCode.code}`.endsWith(normalizeName(postalCode.label));
  if (name === '' || namesItsArea || namesItsCity) {
    return true;
  }
  return cities.length > 0
    ? cities.some((city) => city.distanceKm <= MAX_POSTAL_CODE_DISTANCE_KM)
    : hasHouseNumber;
}

async function geocodePostalCode(pool, { code, label, areaCode, lat, lng }, typedAddress) {
  const city = await findEnclosingCity(pool, { lat, lng, areaCodes: [areaCode] });
  const postalLabel = label ?? `${formatCityLabel(city)} ${code}`;
  const addressLabel = typedAddress ?? postalLabel;
  return buildLocation(city, { label: postalLabel, addressLabel, lat, lng, precision: 'postal_code' });
}

/** Keeps a complete address as typed, and completes one that ends in the middle of the city or the region. */
function formatAddressLabel(address, streetText, city) {
  if (streetText === '') {
    return formatCityLabel(city);
  }
  return address.hasTrailingNumber ? address.text : `${streetText}, ${formatCityLabel(city)}`;
}

/** Returns the locations that `query` can mean, best first. */
export async function geocodeQuery({ pool }, { query, biasCoordinates }) {
  const address = parseAddress(query);
  const postalCode = address.postalCode && (await gazetteerModel.findPostalCode(pool, address.postalCode));
  const { cities, streetText } = await findAddressCities(pool, address, postalCode ?? biasCoordinates);
  if (postalCode && isPostalCodeConsistent(postalCode, address, cities)) {
    const hasStreet = address.hasHouseNumber || streetText !== '';
    return [await geocodePostalCode(pool, postalCode, hasStreet ? address.text : null)];
  }
  return cities
    .map((city) => buildLocation(city, { addressLabel: formatAddressLabel(address, streetText, city) }))
    .filter(({ label }, index, locations) => locations.findIndex((other) => other.label === label) === index);
}

/** Returns the location of the point, labelled with its city and region, or null if the gazetteer is empty. */
export async function reverseGeocode({ pool }, { lat, lng }) {
  const city = await findEnclosingCity(pool, { lat, lng });
  return city && buildLocation(city, { lat, lng, precision: 'point' });
}
