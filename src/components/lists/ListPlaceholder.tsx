import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useAppSelector} from '../../context/services';
import type {ListSource} from '../../hooks/useList';
import {selectIsOffline} from '../../store/selectors';
import {radius} from '../../theme/metrics';
import {Card, Column} from '../basics';
import {CloudOffIcon} from '../icons';
import {EmptyState, type EmptyStateProps} from './EmptyState';

type Props = {source: ListSource; empty: EmptyStateProps};

const SKELETON_LINE_WIDTHS = ['30%', '85%', '100%', '60%'] as const;

function Skeleton() {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <Column
      gap={12}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      {[1, 0.7, 0.4].map(opacity => (
        <Card key={opacity} gap={12} padding={20} style={{opacity}}>
          {SKELETON_LINE_WIDTHS.map(width => (
            <View
              key={width}
              style={[styles.line, {width, backgroundColor: colors.line}]}
            />
          ))}
        </Card>
      ))}
    </Column>
  );
}

/** What a list shows while it has no items: skeleton, failure or empty state. */
export function ListPlaceholder({source, empty}: Props) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  switch (source.status) {
    case 'loading':
      return <Skeleton />;
    case 'ready':
      return <EmptyState {...empty} />;
    case 'failed':
      return (
        <EmptyState
          icon={CloudOffIcon}
          color="warn"
          title={t('common.loadFailed')}
          message={t(isOffline ? 'common.notCached' : 'errors.internal')}
          action={{label: t('common.retry'), onPress: source.refresh}}
        />
      );
  }
}

const styles = StyleSheet.create({
  line: {height: 14, borderRadius: radius.round, opacity: 0.6},
});
