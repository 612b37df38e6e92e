import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import {ListRow, Touchable, type IconSource} from '../basics';

type Props = {
  label: string;
  icon?: IconSource;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({label, icon, isOn, onChange}: Props) {
  const {colors} = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <ListRow label={label} icon={icon}>
        <View
          style={[
            styles.track,
            isOn && styles.activeTrack,
            {backgroundColor: isOn ? colors.accent : colors.line},
          ]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: isOn ? colors.onAccent : colors.inkSoft},
            ]}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    width: 48,
    padding: 3,
    borderRadius: radius.round,
  },
  activeTrack: {justifyContent: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: radius.round},
});
