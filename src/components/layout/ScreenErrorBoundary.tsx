import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, TextButton} from '../basics';
import {TriangleAlertIcon} from '../icons';
import {EmptyState} from '../lists/EmptyState';
import {ScrollBody} from './ScrollBody';

function CrashMessage({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Column isFlexible style={styles.content}>
        <EmptyState
          icon={TriangleAlertIcon}
          color="warn"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{label: t('common.retry'), onPress: resetErrorBoundary}}
        />
        {navigation.canGoBack() && (
          <TextButton label={t('common.goBack')} onPress={navigation.goBack} />
        )}
      </Column>
    </ScrollBody>
  );
}

export function ScreenErrorBoundary({children}: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center'},
});
