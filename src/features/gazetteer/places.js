import { localizeName } from '../../i18n/language';

/** These functions take any record with the fields of `Place`, which are absent when hidden. */
export function formatCity({ city, cityNames }) {
  return localizeName(cityNames, city);
}

export function formatPlace(place) {
  if (!place.city) return undefined;
  return [...new Set([formatCity(place), localizeName(place.stateNames)])]
    .filter(Boolean)
    .join(', ');
}

export function extractPlace({ city, cityNames, state, stateNames }) {
  return city ? { city, cityNames, state, stateNames } : null;
}

/** A hidden city is not offered as a default, since the form would publish it. */
export function extractVisiblePlace(ownProfile) {
  return ownProfile?.privacy.city === 'everyone' ? extractPlace(ownProfile) : null;
}

/** Replaces a form's `place` value with the request fields `city` and `state`. */
export function flattenPlace({ place, ...values }) {
  return { ...values, city: place.city, state: place.state };
}
