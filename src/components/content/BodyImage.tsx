import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import {TextButton} from '../basics';
import {RotateCcwIcon} from '../icons';
import {ServerImage} from './Cover';

type Props = {url: string; aspectRatio: number};

/** An image within a text. Its space is reserved, and a failed download can be retried. */
export function BodyImage({url, aspectRatio}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [hasFailed, setFailed] = useState(false);
  return (
    <View
      style={[styles.frame, {aspectRatio, backgroundColor: colors.surface}]}>
      {hasFailed ? (
        <TextButton
          icon={RotateCcwIcon}
          label={t('reading.loadImage')}
          onPress={() => setFailed(false)}
        />
      ) : (
        <ServerImage url={url} onError={() => setFailed(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
