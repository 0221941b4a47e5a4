import type { ReactElement } from 'react';
import { Linking, StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';

import { tones } from '../../../theme';
import { splitLinks } from '../../../utils/chat/textLinks';
import { preventLineBreaks } from '../../../utils/textFormat';
import { AppText, useSnackbar } from '../../ui';

interface LinkedTextProps {
  text: string;
  isInverse: boolean;
  onLongPress?: () => void;
  style?: StyleProp<TextStyle>;
}

export function LinkedText({ text, isInverse, onLongPress, style }: LinkedTextProps): ReactElement {
  const snackbar = useSnackbar();
  const openLink = (url: string): void => {
    Linking.openURL(url).catch(() => snackbar.showError('No app on this device can open that.'));
  };
  return (
    <AppText color={isInverse ? 'onPrimary' : 'text'} style={style}>
      {splitLinks(text).map(({ text: partText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            style={[styles.link, !isInverse && styles.colored]}
          >
            {preventLineBreaks(partText)}
          </Text>
        ) : (
          partText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  colored: { color: tones.blue.text },
});
