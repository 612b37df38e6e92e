import {useTranslation} from 'react-i18next';
import {
  AppText,
  ListRow,
  RowGroup,
  Spinner,
  type IconSource,
} from '../../../components/basics';
import {SearchBox} from '../../../components/forms/SearchBox';
import type {MenuOption} from '../../../components/overlays/MenuSheet';
import type {LoadStatus} from '../../../hooks/useList';
import {SelectBox} from './SelectBox';

type Props<Value> = {
  label: string;
  icon: IconSource;
  selectedLabel: string | undefined;
  hasError: boolean;
  /** Undefined while the list is closed. */
  searchText: string | undefined;
  onSearchTextChange: (text: string | undefined) => void;
  status: LoadStatus;
  options: MenuOption<Value>[];
  onSelect: (value: Value) => void;
};

const VISIBLE_OPTION_COUNT = 6;

/** A choice among too many options for a sheet. It opens in place, with a search box. */
export function SearchableSelect<Value>({
  label,
  icon,
  selectedLabel,
  hasError,
  searchText,
  onSearchTextChange,
  status,
  options,
  onSelect,
}: Props<Value>) {
  const {t} = useTranslation();
  const isOpen = searchText !== undefined;

  function selectOption(value: Value) {
    onSelect(value);
    onSearchTextChange(undefined);
  }

  return (
    <>
      <SelectBox
        icon={icon}
        label={label}
        value={selectedLabel}
        placeholder={t('editor.choose')}
        hasError={hasError}
        onPress={() => onSearchTextChange(isOpen ? undefined : '')}
      />
      {isOpen && (
        <>
          <SearchBox
            label={t('search.title')}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
          <RowGroup>
            {options
              .slice(0, VISIBLE_OPTION_COUNT)
              .map(({value, ...row}, index) => (
                <ListRow
                  key={index}
                  {...row}
                  hasChevron={false}
                  onPress={() => selectOption(value)}
                />
              ))}
          </RowGroup>
          {status === 'loading' && <Spinner />}
          {status === 'failed' && (
            <AppText color="inkSoft">{t('common.loadFailed')}</AppText>
          )}
          {status === 'ready' && options.length === 0 && (
            <AppText color="inkSoft">{t('search.noResults')}</AppText>
          )}
        </>
      )}
    </>
  );
}
