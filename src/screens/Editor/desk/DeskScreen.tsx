import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  Row,
  RowGroup,
  SectionTitle,
  type Action,
  type IconSource,
} from '../../../components/basics';
import {
  CalendarDaysIcon,
  ClipboardListIcon,
  ImagesIcon,
  LifeBuoyIcon,
  LightbulbIcon,
  NewspaperIcon,
  SettingsIcon,
  ShieldCheckIcon,
} from '../../../components/icons';
import {TabScreen} from '../../../components/layout/TabScreen';
import {TabScrollBody} from '../../../components/layout/TabScrollBody';
import {ConnectionBanner} from '../../../components/lists/ConnectionBanner';
import type {ScreenProps} from '../../../navigation/types';
import {articleKind} from '../articles/articleKind';
import {UnsavedDrafts} from '../lists/UnsavedDrafts';
import {useOverview} from './useOverview';
import {WeekCard} from './WeekCard';

function ContentTile({
  icon,
  label,
  detail,
  onPress,
}: Action & {icon: IconSource; detail: string | undefined}) {
  return (
    <Card gap={0} onPress={onPress} style={styles.tile}>
      <IconDisc icon={icon} />
      <AppText variant="action" style={styles.tileLabel}>
        {label}
      </AppText>
      <AppText variant="meta" color="inkSoft">
        {detail ?? ' '}
      </AppText>
    </Card>
  );
}

export function DeskScreen({navigation}: ScreenProps<'Desk'>) {
  const {t} = useTranslation();
  const {data: overview, ...source} = useOverview();
  const {
    pendingStoryCount = 0,
    reportedStoryCount = 0,
    submittedApplicationCount = 0,
  } = overview ?? {};
  return (
    <TabScreen
      title={t('tabs.EditorTab')}
      actions={
        <IconButton
          icon={SettingsIcon}
          background="surface"
          label={t('settings.title')}
          onPress={() => navigation.navigate('EditorSettings')}
        />
      }>
      <TabScrollBody>
        <ConnectionBanner
          source={{...source, hasRefreshFailed: source.error !== null}}
        />
        <WeekCard week={overview?.week ?? []} />
        <UnsavedDrafts
          draftPrefix={articleKind.draftPrefix}
          editorScreen="ArticleEditor"
        />
        <SectionTitle title={t('desk.waiting')} />
        <RowGroup>
          <ListRow
            icon={ShieldCheckIcon}
            label={t('desk.moderation')}
            onPress={() =>
              navigation.navigate('Moderation', {
                queue:
                  pendingStoryCount === 0 && reportedStoryCount > 0
                    ? 'reported'
                    : 'pending',
              })
            }>
            <Row gap={4}>
              {reportedStoryCount > 0 && (
                <Badge
                  color="danger"
                  label={t('desk.reported', {total: reportedStoryCount})}
                />
              )}
              {pendingStoryCount > 0 && (
                <Badge color="warn" label={String(pendingStoryCount)} />
              )}
            </Row>
          </ListRow>
          <ListRow
            icon={ClipboardListIcon}
            label={t('applications.title')}
            onPress={() => navigation.navigate('ApplicationEvents')}>
            {submittedApplicationCount > 0 && (
              <Badge label={String(submittedApplicationCount)} />
            )}
          </ListRow>
        </RowGroup>
        {overview?.hasHelpContacts === false && (
          <Notice
            color="warn"
            icon={LifeBuoyIcon}
            text={t('desk.helpIsEmpty')}
            action={{
              label: t('desk.fillHelp'),
              onPress: () => navigation.navigate('PageEditor', {name: 'help'}),
            }}
          />
        )}
        <SectionTitle title={t('desk.content')} />
        <Row isWrapping gap={12} style={styles.tiles}>
          <ContentTile
            icon={NewspaperIcon}
            label={t('articleEditor.listTitle')}
            detail={
              overview && t('desk.drafts', {count: overview.draftArticleCount})
            }
            onPress={() => navigation.navigate('EditorArticles')}
          />
          <ContentTile
            icon={CalendarDaysIcon}
            label={t('tabs.EventsTab')}
            detail={
              overview &&
              t('desk.upcoming', {count: overview.upcomingEventCount})
            }
            onPress={() => navigation.navigate('EditorEvents')}
          />
          <ContentTile
            icon={LightbulbIcon}
            label={t('tabs.QuizzesTab')}
            detail={
              overview &&
              t('desk.published', {count: overview.publishedQuizCount})
            }
            onPress={() => navigation.navigate('EditorQuizzes')}
          />
          <ContentTile
            icon={ImagesIcon}
            label={t('albumEditor.listTitle')}
            detail={overview && t('desk.albums', {count: overview.albumCount})}
            onPress={() => navigation.navigate('EditorAlbums')}
          />
        </Row>
      </TabScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {flexGrow: 1, flexBasis: '40%'},
  tileLabel: {marginTop: 8},
});
