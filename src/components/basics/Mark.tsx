import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {createMarkSvg} from '../../assets/mark';
import {useAppTheme} from '../../context/appTheme';

type Props = {size: number};

export function Mark({size}: Props) {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <SvgXml xml={createMarkSvg(colors)} width={size} height={size} />
    </View>
  );
}
