import {
  applicationStatuses,
  limits,
  selectText,
  type ApplicationDecision,
} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Notice,
  ProgressBar,
  Row,
  TextButton,
} from '../../../components/basics';
import {CalendarXIcon, ClipboardListIcon} from '../../../components/icons';
import {StackScreen} from '../../../components/layout/StackScreen';
import {ItemList} from '../../../components/lists/ItemList';
import {useOverlays} from '../../../context/overlays';
import {useAppLanguage, useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {useList} from '../../../hooks/useList';
import {useRouteQuery} from '../../../hooks/useRouteQuery';
import {joinDetails} from '../../../i18n/formats';
import type {ScreenProps} from '../../../navigation/types';
import {describeAccepted} from '../events/EditorEventRow';
import {useListFilters} from '../lists/useListFilters';
import {ApplicantCard, DecisionButtons} from './ApplicantCard';
import {ExportButton} from './ExportButton';

export function ApplicationsScreen({route}: ScreenProps<'Applications'>) {
  const {t} = useTranslation();
  const {api, queries} = useServices();
  const {askToConfirm} = useOverlays();
  const locale = useAppLanguage();
  const params = {id: route.params.eventId};
  const {data: event, refresh: refreshEvent} = useRouteQuery('getEditorEvent', {
    params,
  });
  const {query, filters, isFiltered} = useListFilters(
    applicationStatuses.map(value => ({
      value,
      label: joinDetails(
        t(`events.applicationStatuses.${value}`),
        event?.applicationCounts[value].toString(),
      ),
    })),
  );
  const applications = useList('listEventApplications', {
    params,
    query: {...query, locale},
  });
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const isCancelled = event?.status === 'cancelled';
  // A decision never reaches an applicant whom the current filter hides.
  const decidableIds = applications.items
    .filter(item => item.status !== 'withdrawn' && !isCancelled)
    .map(item => item.id);
  const selectedIds = decidableIds.filter(id => checkedIds.includes(id));

  const decision = useAction(
    async (ids: string[], status: ApplicationDecision) => {
      const isConfirmed = await askToConfirm({
        title: t(`applications.confirmTitles.${status}`, {count: ids.length}),
        message: t('applications.confirmMessage'),
        confirmLabel: t(
          status === 'accepted'
            ? 'applications.accept'
            : 'applications.decline',
        ),
        color: status === 'accepted' ? 'ok' : 'danger',
      });
      if (isConfirmed) {
        const {items} = await api
          .request('decideApplications', {
            params,
            query: {locale},
            body: {ids, status},
          })
          .finally(() =>
            queries.invalidateRoutes(
              'listEventApplications',
              'getEditorEvent',
              'listEditorEvents',
              'getOverview',
            ),
          );
        items.forEach(item =>
          queries.replaceInLists('listEventApplications', item.id, item),
        );
        setCheckedIds([]);
      }
    },
  );

  const selectionFooter = selectedIds.length > 0 && (
    <>
      <Row isWrapping style={styles.selection}>
        <AppText variant="label">
          {t('applications.selected', {total: selectedIds.length})}
        </AppText>
        <Row gap={16}>
          <TextButton
            label={t('applications.selectAll')}
            onPress={() =>
              setCheckedIds(decidableIds.slice(0, limits.decisionsPerRequest))
            }
          />
          <TextButton
            label={t('common.clear')}
            onPress={() => setCheckedIds([])}
          />
        </Row>
      </Row>
      <DecisionButtons onDecide={status => decision.run(selectedIds, status)} />
    </>
  );

  return (
    <StackScreen
      title={t('applications.title')}
      actions={event && <ExportButton event={event} />}
      footer={selectionFooter}>
      <ItemList
        source={{
          ...applications,
          refresh: () => Promise.all([applications.refresh(), refreshEvent()]),
        }}
        items={applications.items}
        renderItem={application => {
          const {id} = application;
          const isSelected = selectedIds.includes(id);
          return (
            <ApplicantCard
              application={application}
              isDecidable={decidableIds.includes(id)}
              isSelected={isSelected}
              onToggle={() =>
                setCheckedIds(
                  isSelected
                    ? checkedIds.filter(other => other !== id)
                    : [...checkedIds, id],
                )
              }
              onDecide={status => decision.run([id], status)}
            />
          );
        }}
        header={
          <>
            {event && (
              <Card>
                <AppText role="heading" variant="heading" numberOfLines={2}>
                  {selectText(event.title, locale)}
                </AppText>
                <AppText color="inkSoft">{describeAccepted(t, event)}</AppText>
                {event.capacity !== null && (
                  <ProgressBar
                    color="ok"
                    label={describeAccepted(t, event)}
                    fraction={event.applicationCounts.accepted / event.capacity}
                  />
                )}
              </Card>
            )}
            {isCancelled && (
              <Notice
                color="danger"
                icon={CalendarXIcon}
                text={t('errors.eventCancelled')}
              />
            )}
            {filters}
          </>
        }
        empty={{
          icon: ClipboardListIcon,
          title: t(isFiltered ? 'search.noResults' : 'events.noApplications'),
          message: t(
            isFiltered
              ? 'editor.noMatchesMessage'
              : 'applications.emptyMessage',
          ),
        }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  selection: {justifyContent: 'space-between', marginVertical: -8},
});
