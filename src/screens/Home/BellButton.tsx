import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton} from '../../components/basics';
import {BellIcon} from '../../components/icons';
import {useAppTheme} from '../../context/appTheme';
import {useMemberAction} from '../../hooks/useMemberAction';
import {useNotifications} from '../../hooks/useNotifications';
import {radius} from '../../theme/metrics';

export function BellButton() {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const {unreadCount} = useNotifications();
  return (
    <View>
      <IconButton
        icon={BellIcon}
        background="surface"
        label={
          unreadCount > 0
            ? t('notifications.unread', {unreadCount})
            : t('notifications.title')
        }
        onPress={() =>
          runAsMember('notifications', () =>
            navigation.navigate('Notifications'),
          )
        }
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={[styles.count, {backgroundColor: colors.danger}]}>
          <AppText
            variant="caption"
            color="onAccent"
            isCentered
            maxFontSizeMultiplier={1}>
            {String(unreadCount)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -2,
    end: -4,
    minWidth: 20,
    paddingHorizontal: 4,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
