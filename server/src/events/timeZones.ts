import {languages, type Language, type TimeZone} from '@halqa/contract';
import moment from 'moment-timezone';
import {ARABIC_CITY_NAMES} from './arabicCityNames';

// The short style has the names that people type, such as "UK" and "Palestine".
const COUNTRY_NAMES = languages.flatMap(language => [
  new Intl.DisplayNames(language, {type: 'region', style: 'long'}),
  new Intl.DisplayNames(language, {type: 'region', style: 'short'}),
]);

// Building an Intl.DateTimeFormat is slow, and there are only some 600 zones.
const arabicNames = new Map([
  // Intl transliterates the English name.
  ['Asia/Hebron', 'توقيت الخليل'],
]);

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.names().includes(timeZone);
}

function findArabicName(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('ar-u-nu-latn', {
      timeZone,
      timeZoneName: 'shortGeneric',
    })
      .formatToParts()
      .find(part => part.type === 'timeZoneName')?.value;
  } catch {
    // The zone is newer than Node's own data.
    return undefined;
  }
}

function getCityName(timeZone: string, language: Language): string {
  const englishName = timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
  return language === 'ar'
    ? (ARABIC_CITY_NAMES[timeZone] ?? englishName)
    : englishName;
}

export function getTimeZoneName(timeZone: string, language: Language): string {
  const city = getCityName(timeZone, language);
  if (language === 'en') {
    return timeZone.includes('/') ? `${city} time` : city;
  }
  const name =
    arabicNames.get(timeZone) ?? findArabicName(timeZone) ?? `توقيت ${city}`;
  arabicNames.set(timeZone, name);
  return name;
}

function listKeywords(timeZone: string): string[] {
  const countries = moment.tz.zone(timeZone)?.countries() ?? [];
  return [
    ...languages.map(language => getCityName(timeZone, language)),
    ...countries.flatMap(code =>
      COUNTRY_NAMES.map(names => names.of(code) ?? code),
    ),
  ];
}

export function listTimeZones(language: Language, now: Date): TimeZone[] {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(['UTC', ...countryZones])]
    .map(id => ({
      id,
      name: getTimeZoneName(id, language),
      city: getCityName(id, language),
      keywords: [...new Set(listKeywords(id))].join(' '),
      utcOffset: moment.tz(now, id).utcOffset(),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, language));
}
