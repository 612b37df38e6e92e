import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {TextButton, type Action} from './Button';
import {Row} from './Flex';

type Props = {title: string; action?: Action};

export function SectionTitle({title, action}: Props) {
  return (
    <Row isWrapping style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between', paddingHorizontal: 4, paddingTop: 4},
  title: {flexShrink: 1},
  action: {marginVertical: -8},
});
