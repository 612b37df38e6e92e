import {extractSearchTerms, foldText, type TimeZone} from '@halqa/contract';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, useField} from '../../../components/forms/Field';
import {GlobeIcon} from '../../../components/icons';
import {useAppLanguage} from '../../../context/services';
import {useRouteQuery} from '../../../hooks/useRouteQuery';
import {joinDetails} from '../../../i18n/formats';
import {SearchableSelect} from '../forms/SearchableSelect';

function getZoneCity(id: string): string {
  return id.replace(/^.*\//, '').replace(/_/g, ' ');
}

function describeZone({id, name, city, utcOffset}: TimeZone) {
  return {
    value: id,
    label: name,
    description: joinDetails(
      city,
      `GMT${moment().utcOffset(utcOffset).format('Z')}`,
    ),
  };
}

export function TimeZoneField() {
  const {t} = useTranslation();
  const {value, setValue, frame} = useField<string>('timeZone');
  const [searchText, setSearchText] = useState<string>();
  const {data, status} = useRouteQuery('listTimeZones', {
    query: {locale: useAppLanguage()},
  });
  const zones = data?.items ?? [];
  const terms = extractSearchTerms(searchText ?? '');
  const isListed = (zone: TimeZone) =>
    terms.length === 0
      ? zone.utcOffset === moment().utcOffset()
      : terms.every(term =>
          foldText(`${zone.name} ${zone.id} ${zone.keywords}`).includes(term),
        );

  return (
    <Field
      {...frame}
      label={t('eventEditor.timeZone')}
      hint={t('eventEditor.timeZoneHint')}>
      <SearchableSelect
        label={t('eventEditor.timeZone')}
        icon={GlobeIcon}
        selectedLabel={
          zones.find(zone => zone.id === value)?.name ??
          (getZoneCity(value) || undefined)
        }
        hasError={Boolean(frame.error)}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        status={status}
        options={
          searchText === undefined
            ? []
            : zones.filter(isListed).map(describeZone)
        }
        onSelect={setValue}
      />
    </Field>
  );
}
