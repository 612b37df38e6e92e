import type {Language, TimeZone} from '@halqa/contract';
import moment from 'moment-timezone';

// Building an Intl.DateTimeFormat is slow, and there are only some 600 zones.
const arabicNames = new Map<string, string>();

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.names().includes(timeZone);
}

function lookUpArabicName(timeZone: string): string | undefined {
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

export function getTimeZoneName(timeZone: string, language: Language): string {
  const city = timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
  if (language === 'en') {
    return timeZone.includes('/') ? `${city} time` : city;
  }
  const name =
    arabicNames.get(timeZone) ?? lookUpArabicName(timeZone) ?? `توقيت ${city}`;
  arabicNames.set(timeZone, name);
  return name;
}

export function listTimeZones(language: Language, now: Date): TimeZone[] {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(['UTC', ...countryZones])]
    .map(id => ({
      id,
      name: getTimeZoneName(id, language),
      utcOffset: moment.tz(now, id).utcOffset(),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, language));
}
