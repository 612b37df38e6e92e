import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipRow, type Choice} from '../../../components/basics';
import {SearchBox} from '../../../components/forms/SearchBox';
import {LIST_PADDING} from '../../../components/lists/ItemList';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

/** A search box and one row of chips, with the values that they hold. */
export function useListFilters<Status extends string>(
  statusChoices: Choice<Status>[],
) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<Status>();
  const q = useDebouncedValue(text.trim()) || undefined;
  return {
    query: {q, status},
    isFiltered: Boolean(q ?? status),
    filters: (
      <>
        <SearchBox
          label={t('search.title')}
          value={text}
          onChangeText={setText}
        />
        {statusChoices.length > 0 && (
          <ChipRow
            choices={[
              {value: undefined, label: t('common.all')},
              ...statusChoices,
            ]}
            selected={status}
            onSelect={setStatus}
            scrollInset={LIST_PADDING}
          />
        )}
      </>
    ),
  };
}
