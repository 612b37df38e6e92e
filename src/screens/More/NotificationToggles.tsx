import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, StyleSheet} from 'react-native';
import {AppText, ListRow, RowGroup} from '../../components/basics';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {CalendarDaysIcon, LightbulbIcon} from '../../components/icons';
import {useMember, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useMemberAction} from '../../hooks/useMemberAction';

const TOGGLES = [
  {name: 'notifyEvents', icon: CalendarDaysIcon, labelKey: 'tabs.EventsTab'},
  {name: 'notifyQuizzes', icon: LightbulbIcon, labelKey: 'tabs.QuizzesTab'},
] as const;

/** Asks a member the first time, and checks again on return from the phone's settings. */
function useIsPermissionDenied(): boolean {
  const {
    platform: {push},
    notifications,
  } = useServices();
  const isMember = useMember() !== null;
  const [hasPermission, setHasPermission] = useState(true);
  useFocusEffect(
    useCallback(() => {
      if (!isMember) {
        return;
      }
      const checkPermission = () => push.hasPermission().then(setHasPermission);
      notifications
        .requestPermissionOnce()
        .then(checkPermission, checkPermission);
      const subscription = AppState.addEventListener('change', checkPermission);
      return () => subscription.remove();
    }, [isMember, push, notifications]),
  );
  return isMember && !hasPermission;
}

function Toggle({name, icon, labelKey}: (typeof TOGGLES)[number]) {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const runAsMember = useMemberAction();
  const isOn = useMember()?.[name] ?? false;
  const update = useAction((value: boolean) =>
    notifications.setToggle(name, value),
  );
  return (
    <SwitchRow
      icon={icon}
      label={t(labelKey)}
      isOn={update.isRunning ? !isOn : isOn}
      onChange={value => runAsMember('notifications', () => update.run(value))}
    />
  );
}

export function NotificationToggles() {
  const {t} = useTranslation();
  const {push} = useServices().platform;
  const isDenied = useIsPermissionDenied();
  return (
    <>
      <AppText
        role="heading"
        variant="meta"
        weight="semiBold"
        color="inkSoft"
        style={styles.heading}>
        {t('notifications.title')}
      </AppText>
      <RowGroup>
        {TOGGLES.map(toggle =>
          isDenied ? (
            <ListRow
              key={toggle.name}
              icon={toggle.icon}
              label={t(toggle.labelKey)}
              value={t('notifications.enableInSettings')}
              onPress={() => push.openSettings()}
            />
          ) : (
            <Toggle key={toggle.name} {...toggle} />
          ),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 4, marginBottom: -4},
});
