import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Text } from '../../src/ui/kit/text';
import { Touchable } from '../../src/ui/kit/touchable';
import type { UiPorts } from '../../src/ui/ports';
import { RADIUS, SPACE, themedStyles } from '../../src/ui/theme';

const useAlerts = create<{ queue: Parameters<UiPorts['alert']>[] }>(() => ({ queue: [] }));

export const alert: UiPorts['alert'] = (...request) =>
  useAlerts.setState(({ queue }) => ({ queue: [...queue, request] }));

/** The system alert, which react-native-web lacks. */
export function AlertHost() {
  const styles = useStyles();
  const [shown, ...waiting] = useAlerts().queue;
  if (!shown) return null;
  const [title, message, buttons] = shown;
  const answer = (button = buttons.find(({ style }) => style === 'cancel')) => {
    useAlerts.setState({ queue: waiting });
    button?.onPress();
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer()}>
      <ScrollView testID="alert" contentContainerStyle={styles.backdrop}>
        <View style={styles.alert}>
          <View style={styles.words}>
            <Text role="heading" variant="headline" centered>
              {title}
            </Text>
            {message ? (
              <Text variant="footnote" centered>
                {message}
              </Text>
            ) : null}
          </View>
          {buttons.map((button) => (
            <Touchable key={button.text} onPress={() => answer(button)} style={styles.button}>
              <Text
                centered
                bold={button.style === 'cancel'}
                color={button.style === 'destructive' ? 'red' : 'blue'}
              >
                {button.text}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ dark, colors }) => ({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  alert: {
    width: 280,
    borderRadius: RADIUS.card,
    backgroundColor: dark ? colors.fill : colors.card,
  },
  words: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: 20 },
  button: {
    padding: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: dark ? colors.raised : colors.separator,
  },
}));
