import type {IdentifyingDetail} from '@halqa/contract';
import {Fragment} from 'react';
import {Text} from 'react-native';
import {useAppTheme} from '../../context/appTheme';

type Props = {text: string; details: IdentifyingDetail[]};

/** Spans for use inside a Text, with each identifying detail marked. */
export function HighlightedDetails({text, details}: Props) {
  const {colors} = useAppTheme();
  const highlight = {
    backgroundColor: `${colors.warn}40`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.warn,
  } as const;
  return (
    <Text>
      {details.map(({start, end}, index) => (
        <Fragment key={start}>
          {text.slice(details[index - 1]?.end ?? 0, start)}
          <Text style={highlight}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(details.at(-1)?.end ?? 0)}
    </Text>
  );
}
